import type { certificates as en } from '../en/certificates';

export const certificates: typeof en = {
  title: 'Certificados',
  code: 'Código de verificación',
  download: 'Descargar PDF',
  empty:
    'Estudiantes y egresados obtienen sus propios certificados. Cada uno aparece aquí, donde puedes revocarlo.',
  mine: {
    title: 'Mis certificados',
    empty:
      'Obtén al instante un PDF de tu matrícula, tus notas o tu grado. Quien lo reciba puede verificarlo con su código.',
  },
  request: {
    title: 'Nuevo certificado',
    which: '¿Cuál necesitas?',
    submit: 'Obtener el PDF',
    holder:
      'Se expedirá a nombre de {{name}}. Si no es correcto, pide a Registro Académico que lo corrija.',
    empty:
      'Podrás obtener un certificado cuando matricules una asignatura, tengas una nota definitiva o recibas tu título.',
  },
  revoke: {
    action: 'Revocar',
    question: '¿Revocar este certificado?',
    summary:
      'Quien verifique {{code}} verá que fue revocado. {{fullName}} recibirá un aviso con el motivo.',
    done: 'Certificado revocado',
  },
  log: {
    fields: {
      validity: 'Validez',
    },
    values: {
      validity: {
        valid: 'Válido',
        revoked: 'Revocado',
      },
    },
  },
};
