import { MAX_DOCUMENT_MEGABYTES } from '@aulario/contract';
import type { processes as en } from '../en/processes';

export const processes: typeof en = {
  title: 'Trámites',
  one: 'Trámite',
  add: 'Nuevo trámite',
  edit: 'Editar trámite',
  saved: 'Trámite guardado',
  empty: 'Agrega un formulario y los pasos que lo aprueban.',
  name: 'Nombre',
  example: 'Examen supletorio',
  description: 'Instrucciones',
  openTo: 'Quién puede iniciarlo',
  version: 'Versión {{version}}',
  builtIn: 'Incorporado · versión {{version}}',
  builtInHint:
    'Este trámite viene incorporado, así que sus preguntas y pasos son fijos. Puedes cambiar los plazos.',
  unpublished:
    'La versión {{version}} solo aparecerá en Solicitudes cuando la publiques.',
  up: 'Subir',
  down: 'Bajar',
  label: 'Qué se pide',
  required: 'Obligatoria',
  options: 'Opciones',
  optionsHint: 'Una por línea.',
  daysAllowed: 'Días de plazo',
  questions: {
    title: 'Preguntas',
    numbered: 'Pregunta {{number}}',
    add: 'Agregar pregunta',
    which: '¿Qué tipo de respuesta?',
  },
  steps: {
    title: 'Pasos de aprobación',
    numbered: 'Paso {{number}}',
    add: 'Agregar paso',
    which: '¿Quién decide?',
  },
  types: {
    text: 'Texto',
    number: 'Número',
    date: 'Fecha',
    choice: 'Selección',
    attachment: 'Adjunto',
    section: 'Asignatura',
  },
  typeHints: {
    text: 'Un motivo, un nombre o una explicación',
    number: 'Una cantidad, con hasta dos decimales',
    date: 'Un día del calendario',
    choice: 'Una de las opciones que tú escribas',
    attachment: `PDF, JPEG o PNG, de hasta ${MAX_DOCUMENT_MEGABYTES} MB`,
    section: 'Una de las que cursa el estudiante',
  },
  deciders: {
    teacher: 'De la asignatura que elija el estudiante',
    director: 'Del programa de quien hace la solicitud',
    office: 'Cualquier persona de esa oficina',
  },
  route: {
    days_one: 'Hasta {{count}} día',
    days_other: 'Hasta {{count}} días',
    submitted: 'En espera de decisión',
    standIn: 'Decide Registro Académico en su lugar',
    approved: 'La aprobó',
    returned: 'La devolvió',
    rejected: 'La rechazó',
    withdrawn: 'Se retiró en este paso',
  },
  preview: {
    title: 'Vista previa',
    hint: 'Así verán el formulario quienes lo soliciten. Pruébalo: no se envía nada.',
    passed: 'Estas respuestas se aceptarían',
  },
  discard: {
    action: 'Eliminar borrador',
    process: 'Se eliminará el trámite con sus preguntas y pasos.',
    changes:
      'Se eliminarán los cambios sin publicar. La versión publicada se conserva.',
    done: 'Borrador eliminado',
  },
  log: {
    fields: {
      publishedVersion: 'Versión publicada',
    },
  },
};
