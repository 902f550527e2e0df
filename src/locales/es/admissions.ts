import { MAX_DOCUMENT_MEGABYTES } from '@aulario/contract';
import type { admissions as en } from '../en/admissions';

export const admissions: typeof en = {
  apply: 'Inscribirme a un programa',
  application: 'Inscripción',
  reference: 'Radicado',
  closed: 'Las admisiones están cerradas',
  closedHint:
    'Ningún periodo recibe inscripciones ahora. Vuelve más adelante o pregunta las próximas fechas en Registro Académico.',
  mine: {
    title: 'Mis inscripciones',
    empty:
      'Inscribirte toma unos minutos. Ten a la mano tu documento de identidad.',
    alreadyHere:
      'Si ya estudias o trabajas aquí, pide tu rol a Registro Académico.',
  },
  fields: {
    programId: 'Programa',
    termId: 'Periodo de ingreso',
    fullName: 'Nombre completo',
    docNumber: 'Número de documento',
    priorSchool: 'Institución de procedencia',
    photo: 'Foto del documento',
    consent: 'Autorización',
  },
  form: {
    title: 'Nueva inscripción',
    nameHint: 'Como aparece en tu documento.',
    schoolHint: 'El último colegio o universidad donde estudiaste.',
    consent:
      'Autorizo a la universidad a guardar y tratar mis datos personales y la foto de mi documento para mi admisión y mi historia académica.',
    check: 'Revisa: {{fields}}',
    submit: 'Enviar inscripción',
    sending: 'Enviando, {{percent}} %',
    sent: 'Inscripción enviada',
  },
  draft: {
    new: 'Se guarda mientras escribes',
    saving: 'Guardando…',
    saved: 'Borrador guardado',
    unsaved: 'Tus últimos cambios aún no están en el borrador.',
    resume: 'Continuar mi inscripción',
    discard: 'Descartar borrador',
    discardSummary: 'Se borrará lo que has diligenciado.',
    discarded: 'Borrador descartado',
  },
  photo: {
    hint: 'La cara con tu nombre, nítida y completa. El borrador no guarda la foto.',
    camera: 'Cámara',
    gallery: 'Galería',
    open: 'Ampliar la foto',
    turn: 'Girar',
    zoom: 'Zoom',
    denied:
      'Aulario no tiene permiso para usar la cámara o tus fotos. Puedes darlo en los ajustes del teléfono. Mientras tanto, sigue con el formulario: solo necesitas la foto para enviarlo.',
    unavailable: 'No se pudo obtener la foto. Prueba con la otra opción.',
    too_large: `Esa foto pesa más de ${MAX_DOCUMENT_MEGABYTES} MB. Elige otra.`,
    wrong_format: 'Esa foto no es JPEG ni PNG. Elige otra.',
  },
  next: {
    submitted:
      'Recibimos tu inscripción. Te avisaremos de cada paso, aquí y por correo.',
    under_review: 'El programa está revisando tu inscripción.',
    admitted: '¡Felicitaciones! Ahora Registro Académico hará tu matrícula.',
    matriculated: 'Ya eres estudiante de este programa.',
    rejected:
      'Esta vez no obtuviste el cupo. Puedes inscribirte de nuevo mientras las admisiones estén abiertas.',
    withdrawn:
      'Esta inscripción quedó retirada. Puedes inscribirte de nuevo mientras las admisiones estén abiertas.',
  },
  queue: {
    title: 'Admisiones',
    search: 'Nombre, documento o radicado',
    empty:
      'Las inscripciones llegan aquí mientras un periodo tiene las admisiones abiertas. Prueba otro periodo u otro filtro.',
  },
};
