import { defineReason } from '../core';

export const legalReasons = {
  not_a_legal_officer: defineReason(409, {
    field: 'ownerId',
    en: 'The owner must be someone in the legal office',
    es: 'El responsable debe ser alguien de la oficina jurídica',
  }),
  case_closed: defineReason(409, {
    en: 'This matter is closed. Reopen it to change it',
    es: 'Este asunto está cerrado. Reábrelo para modificarlo',
  }),
  case_on_record: defineReason(409, {
    en: 'Only its owner can delete a matter, and only before any work or note. Close it instead',
    es: 'Solo su responsable puede eliminar un asunto, y solo si no tiene trámite ni notas. Puedes cerrarlo',
  }),
  note_in_future: defineReason(409, {
    field: 'notedOn',
    en: 'A note cannot be dated in the future. Add a due date instead',
    es: 'Una nota no puede tener fecha futura. Para eso, agrega un plazo',
  }),
};
