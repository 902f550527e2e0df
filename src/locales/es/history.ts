import type { history as en } from '../en/history';

export const history: typeof en = {
  title: 'Historial',
  changeLog: 'Registro de cambios',
  system: 'Sistema',
  empty: 'Aquí aparece cada cambio, con quién lo hizo y cuándo.',
  showMore: 'Ver {{count}} más',
  subjects: {
    equivalence: 'Equivalencia',
    institution: 'Institución',
    plan: 'Plan de estudios',
    program: 'Programa',
    room: 'Aula',
    section: 'Grupo',
    student_record: 'Estudiante',
    term: 'Periodo',
    user: 'Persona',
    graduate: 'Egresado',
    certificate: 'Certificado',
  },
};
