import type { people as en } from '../en/people';

export const people: typeof en = {
  title: 'Personas',
  person: 'Persona',
  add: 'Nueva persona',
  search: 'Nombre, correo o documento',
  empty: 'Agrega a una persona, o abre una para darle este rol.',
  unnamed: 'Sin nombre todavía',
  document: 'Documento de identidad',
  noDocument: 'Sin documento registrado',
  emailHint: 'Entrará con un código enviado a este correo.',
  roles: 'Roles',
  rolesHint: 'El cambio aplica de inmediato, en todos sus dispositivos.',
  rights: {
    applicant: 'Se inscribe a programas',
    student: 'Se matricula, si tiene registro de estudiante',
    teacher: 'Califica sus grupos y lidera proyectos',
    director: 'Gestiona los programas que tenga a su cargo',
    registrar: 'Administra personas, roles, periodos y estudiantes',
    research_officer: 'Aprueba proyectos y les hace seguimiento',
    legal_officer: 'Lee y tramita todos los asuntos jurídicos',
    graduate: 'Actualiza sus datos y obtiene certificados',
  },
  changeRoles: 'Cambiar roles',
  records: 'Registros de estudiante',
  saved: 'Persona guardada',
  rolesSaved: 'Roles guardados',
  noRoles: 'Sin rol',
  nobodyHolds:
    'Nadie tiene este rol todavía. Registro Académico asigna los roles en Personas.',
  account: {
    badge: 'Desactivada',
    disable: 'Desactivar cuenta',
    enable: 'Reactivar cuenta',
    disableSummary:
      'Se cerrarán todas sus sesiones y no podrá entrar hasta que reactives la cuenta. Sus registros se conservan.',
    enableSummary: 'Podrá entrar de nuevo, con los roles que tenía.',
    disabled: 'Cuenta desactivada',
    enabled: 'Cuenta reactivada',
  },
  log: {
    fields: {
      fullName: 'Nombre completo',
      docNumber: 'Documento de identidad',
      roles: 'Roles',
      disabled: 'Cuenta desactivada',
    },
  },
};
