import {
  importColumns,
  importNames,
  type Section,
  type SheetColumn,
} from '@aulario/contract';
import { programOfferHandlers } from '../../offer/programOfferHandlers';
import type { Export, ExportRequest } from '../definition';
import { unpaged, withinLimit } from '../wholeList';

const courseName = {
  key: 'courseName',
  es: 'Nombre de asignatura',
  en: 'Course name',
};

const standing: SheetColumn[] = [
  { key: 'enrolled', es: 'Matriculados', en: 'Enrolled', type: 'number' },
  {
    key: 'state',
    es: 'Estado',
    en: 'Status',
    words: {
      draft: { es: 'Borrador', en: 'Draft' },
      published: { es: 'Publicado', en: 'Published' },
      closed: { es: 'Cerrado', en: 'Closed' },
      cancelled: { es: 'Cancelado', en: 'Cancelled' },
    },
  },
];

async function readSections(
  request: ExportRequest<'sections' | 'slots'>,
): Promise<Section[]> {
  const { items } = await programOfferHandlers.listProgramSections({
    ...request,
    query: unpaged(request.query),
  });
  return withinLimit(items);
}

export const sections: Export<'sections'> = async request => ({
  name: importNames[request.language].sections,
  columns: [
    // An import keeps the reference that a file leaves out.
    ...importColumns.sections.filter(({ key }) => key !== 'reference'),
    courseName,
    ...standing,
  ],
  rows: (await readSections(request)).map(section => ({
    ...section,
    teachers: [
      section.teacherName,
      ...section.coTeachers.map(({ fullName }) => fullName),
    ].filter(Boolean),
    room: section.roomName,
    state: section.cancelledAt ? 'cancelled' : section.status,
  })),
});

export const slots: Export<'slots'> = async request => ({
  name: importNames[request.language].slots,
  columns: [...importColumns.slots, courseName],
  rows: withinLimit(
    (await readSections(request)).flatMap(section =>
      section.slots.map(slot => ({
        ...section,
        ...slot,
        start: slot.startMin,
        end: slot.endMin,
        room: slot.roomName,
      })),
    ),
  ),
});
