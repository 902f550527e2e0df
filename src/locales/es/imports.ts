import type { imports as en } from '../en/imports';

export const imports: typeof en = {
  title: 'Importar datos',
  import: 'Importación',
  action: 'Importar',
  scores: 'Importar notas',
  what: '¿Qué vas a importar?',
  inOrder: 'Para traer todo, ve de arriba hacia abajo.',
  recent: 'Tus importaciones recientes',
  noneYet: 'Elige arriba qué quieres traer de una hoja de cálculo.',
  kinds: {
    people: {
      holds: 'Correo, nombre, documento y roles',
      rule: 'Cada persona se reconoce por su correo. El archivo da roles y nunca los quita.',
    },
    rooms: {
      holds: 'Nombre y capacidad',
      rule: 'Si ya hay un aula con ese nombre, toma la nueva capacidad.',
    },
    courses: {
      holds: 'Las de un plan en borrador',
      rule: 'Cada asignatura se reconoce por su código. Si tiene bloque de electivas, puede ir sin semestre.',
    },
    requisites: {
      holds: 'Prerrequisitos, correquisitos y créditos mínimos',
      rule: 'Una fila por requisito. El tipo es Prerrequisito, Correquisito o Créditos.',
    },
    'student-records': {
      holds: 'Código, programa y periodo de ingreso',
      rule: 'Deben existir el periodo y un plan publicado. Se agrega a las personas nuevas y no se envían correos.',
    },
    results: {
      holds: 'De antes de Aulario o de otra institución',
      rule: 'Deben existir los estudiantes y los periodos. Un resultado nuevo sin nota queda aprobado.',
    },
    graduates: {
      holds: 'Títulos, contacto y empleo',
      rule: 'Una fila por título. Quien sea estudiante de ese programa se gradúa.',
    },
    sections: {
      holds: 'La oferta de un periodo',
      rule: 'Los grupos nuevos llegan como borradores. Indica a cada docente por correo, documento o nombre.',
    },
    slots: {
      holds: 'Días, horas y aulas de cada grupo',
      rule: 'Las filas de un grupo reemplazan todo el horario que tenía.',
    },
    scores: {
      holds: 'La planilla de un grupo',
      rule: 'Las notas quedan en borrador. Una celda vacía deja la nota que había.',
    },
  },
  steps: {
    file: 'Archivo',
    columns: 'Columnas',
    review: 'Revisión',
    outcome: 'Resultado',
  },
  stepOf: 'Paso {{number}} de {{total}}: {{name}}',
  previous: 'Anterior',
  targets: {
    planId: {
      label: 'Plan de estudios',
      none: 'No tienes planes en borrador. Crea uno, o una nueva versión, en Planes de estudio.',
    },
    termId: {
      label: 'Periodo',
      none: 'Registro Académico aún no ha creado periodos.',
    },
    sectionId: {
      label: 'Grupo',
      none: 'Ahora no hay grupos por calificar.',
    },
  },
  planNamed: '{{programName}} · Versión {{version}}',
  template: {
    title: 'Plantilla',
    hint: 'Llénala o usa un archivo que ya tengas.',
    roster: 'Trae la lista del grupo y una columna por evaluación.',
    xlsx: 'Excel',
    csv: 'CSV',
  },
  limits: 'Hasta {{rows}} filas y {{megabytes}} MB.',
  pick: 'Elegir el archivo',
  pickAgain: 'Elegir de nuevo',
  checkAgain: 'Revisar el mismo archivo otra vez',
  pickFaults: {
    unavailable: 'No se pudo abrir el archivo. Descárgalo primero al teléfono',
    wrong_format: 'Elige un archivo .xlsx o .csv',
    too_large: 'El archivo pesa más de {{megabytes}} MB. Divídelo',
  },
  sending: 'Enviando el archivo…',
  reading: 'Leyendo el archivo…',
  progress: 'Filas: {{done}} de {{total}}',
  columns: {
    title: '¿En qué columna está cada dato?',
    headerRow: 'Los encabezados están en la fila {{row}}.',
    sample: 'Por ejemplo: {{value}}',
    missing: 'Elige su columna',
    unread: 'Sin leer: {{names}}',
  },
  dateOrder: {
    title: '¿Qué es 01/02 en este archivo?',
    dmy: '1 de febrero',
    mdy: '2 de enero',
  },
  preview: {
    running: 'Revisando',
    done: 'Vista previa',
    failed: 'Con errores',
  },
  real: {
    running: 'Importando',
    done: 'Importado',
    failed: 'No importado',
  },
  checking: {
    title: 'Revisando cada fila',
    message: 'Nada se guarda hasta que confirmes.',
  },
  importing: {
    title: 'Puedes salir de esta pantalla',
    message: 'Te llegará una notificación cuando termine.',
  },
  upToDate: {
    title: 'Todo está al día',
    message: 'Este archivo no cambia nada.',
  },
  nothingSaved:
    'No se guardó nada. Corrige lo indicado y elige de nuevo el archivo.',
  groups: {
    faults: 'Errores',
    notes: 'Avisos',
    added: 'Nuevas',
    changed: 'Con cambios',
    unchanged: 'Sin cambios',
  },
  cut: 'Aquí solo se muestran {{listed}}.',
  rows_one: 'Fila {{row}}',
  rows_other: '{{count}} filas',
  inRows: 'Filas {{rows}}',
  says: 'Dice «{{value}}»',
  confirm: {
    label_one: 'Importar {{rows}} fila',
    label_other: 'Importar {{rows}} filas',
    title: '¿Importar este archivo?',
    summary:
      'Filas nuevas: {{added}}. Con cambios: {{changed}}. Se guardan todas o ninguna.',
  },
};
