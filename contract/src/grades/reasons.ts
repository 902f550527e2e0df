import { defineReason } from '../core';

export const gradesReasons = {
  score_out_of_range: defineReason(400, {
    en: 'Enter 0.0 to 5.0',
    es: 'Escribe de 0,0 a 5,0',
  }),
  score_too_precise: defineReason(400, {
    en: 'Use one decimal at most',
    es: 'Usa un solo decimal',
  }),
  invalid_weight: defineReason(400, {
    en: 'Enter 0.01 to 100, with two decimals at most',
    es: 'Escribe de 0,01 a 100, con máximo dos decimales',
  }),
};
