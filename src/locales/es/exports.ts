import type { exportTexts as en } from '../en/exports';

export const exportTexts: typeof en = {
  title: 'Exportar',
  titleOf: 'Exportar {{name}}',
  listHint:
    'El archivo lleva la lista completa, con la búsqueda y los filtros que elegiste.',
  bookHint:
    'El archivo lleva lo que está guardado. Si escribiste notas, guarda antes el borrador.',
  contents: 'Contenido',
  format: 'Formato',
  save: 'Guardar archivo',
  choices: {
    xlsx: 'Excel',
    csv: 'CSV',
    roster: 'Lista de clase',
    scores: 'Planilla de notas',
    sections: 'Grupos',
    slots: 'Horarios',
    applications: 'Inscripciones',
    students: 'Estudiantes',
    graduates: 'Egresados',
    projects: 'Proyectos',
    courseReport: 'Cupos y aprobación',
    roomReport: 'Uso de aulas',
    lowAverages: 'Promedios bajos',
  },
};
