import type { InBothLanguages, Role } from '../core';

export const roleNames: InBothLanguages<Record<Role, string>> = {
  en: {
    applicant: 'Applicant',
    student: 'Student',
    teacher: 'Teacher',
    director: 'Program director',
    registrar: 'Registrar',
    research_officer: 'Research officer',
    legal_officer: 'Legal officer',
    graduate: 'Graduate',
  },
  es: {
    applicant: 'Aspirante',
    student: 'Estudiante',
    teacher: 'Docente',
    director: 'Dirección de programa',
    registrar: 'Registro Académico',
    research_officer: 'Investigación y extensión',
    legal_officer: 'Oficina jurídica',
    graduate: 'Egresado',
  },
};
