import type { Role } from '@aulario/contract';

export interface TestLogin {
  email: string;
  fullName: string;
  roles: Role[];
}

export const TEST_PASSWORD = 'altiplano-demo';

function login(name: string, fullName: string, ...roles: Role[]): TestLogin {
  return { email: `${name}@altiplano.example`, fullName, roles };
}

export const TEST_LOGINS = {
  student: login('student', 'Valentina Rojas Peña', 'student'),
  teacher: login('teacher', 'Andrés Felipe Muñoz', 'teacher'),
  director: login('director', 'Claudia Restrepo Gil', 'director', 'teacher'),
  registrar: login('registrar', 'Marta Lucía Ibáñez', 'registrar'),
  applicant: login('applicant', 'Tomás Herrera Quintero', 'applicant'),
  graduate: login('graduate', 'Daniela Cárdenas Mejía', 'graduate'),
  research_officer: login(
    'research',
    'Hernán Darío Salazar',
    'research_officer',
  ),
  legal_officer: login('legal', 'Beatriz Elena Londoño', 'legal_officer'),
} satisfies Record<Role, TestLogin>;
