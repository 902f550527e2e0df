import { defineReason, type InBothLanguages } from '../core';

/** Why a file, or one of its cells, cannot be read. */
export const fileReasons = {
  not_utf8: defineReason(400, {
    en: 'This file is neither xlsx nor UTF-8 text. Save it as "CSV UTF-8", or as .xlsx with no password',
    es: 'Este archivo no es xlsx ni texto UTF-8. Guárdalo como «CSV UTF-8», o como .xlsx sin contraseña',
  }),
  damaged_workbook: defineReason(400, {
    en: 'This workbook could not be read. Save it again as .xlsx, or as "CSV UTF-8"',
    es: 'No se pudo leer este libro. Guárdalo de nuevo como .xlsx, o como «CSV UTF-8»',
  }),
  workbook_too_large: defineReason<{ megabytes: number }>(413, {
    en: ({ megabytes }) =>
      `Unpacked, this workbook is larger than ${megabytes} MB. Split it, or save it as "CSV UTF-8"`,
    es: ({ megabytes }) =>
      `Descomprimido, este libro pesa más de ${megabytes} MB. Divídelo o guárdalo como «CSV UTF-8»`,
  }),
  too_many_rows: defineReason<{ limit: number }>(413, {
    en: ({ limit }) => `The file has more than ${limit} rows. Split it`,
    es: ({ limit }) => `El archivo tiene más de ${limit} filas. Divídelo`,
  }),
  no_rows: defineReason(400, {
    en: 'The file needs a row of headers, and at least one row under it',
    es: 'El archivo necesita una fila de encabezados y al menos una fila debajo',
  }),
  unclosed_quote: defineReason(400, {
    en: 'A quotation mark opens in this row and never closes. Remove it or close it',
    es: 'En esta fila se abren unas comillas que no se cierran. Quítalas o ciérralas',
  }),
  column_missing: defineReason(400, {
    en: 'No column has this header. Match one to it, or add it to the file',
    es: 'Ninguna columna tiene este encabezado. Asígnale una o agrégala al archivo',
  }),
  column_repeated: defineReason(400, {
    en: 'Several columns have this header. Match the one to read, or rename the others',
    es: 'Varias columnas tienen este encabezado. Asigna la que se debe leer o renombra las otras',
  }),
  extra_cells: defineReason(400, {
    en: 'This row has more cells than there are headers. Put any value that holds the separator in quotes',
    es: 'Esta fila tiene más celdas que encabezados. Pon entre comillas los valores que contengan el separador',
  }),
  ambiguous_date: defineReason(400, {
    en: 'This date is ambiguous: the day or the month could come first. Choose the date order, or write it as YYYY-MM-DD',
    es: 'Esta fecha es ambigua: puede ir primero el día o el mes. Elige el orden de las fechas o escríbela como AAAA-MM-DD',
  }),
  digits_lost: defineReason(400, {
    en: 'The spreadsheet shortened this number. Format its column as text, and save the file again',
    es: 'La hoja de cálculo abrevió este número. Dale formato de texto a su columna y guarda el archivo de nuevo',
  }),
  unknown_word: defineReason<{ words: InBothLanguages<string> }>(400, {
    en: ({ words }) => `Use one of these: ${words.en}`,
    es: ({ words }) => `Usa uno de estos valores: ${words.es}`,
  }),
};
