import type { ScreenTable } from '../../types/screens';
import { OfferScreen } from './OfferScreen';
import { EditSectionScreen, NewSectionScreen } from './SectionFormScreen';
import { SectionScreen } from './SectionScreen';

const shared = { icon: 'event-note', roles: ['director'] } as const;

export const offerScreens = {
  Offer: {
    ...shared,
    component: OfferScreen,
    title: 'offer.title',
    link: '/offer',
    menu: 'program',
    shortcut: true,
  },
  NewSection: {
    ...shared,
    component: NewSectionScreen,
    title: 'offer.add',
    link: '/offer/:programId/:termId/new',
  },
  Section: {
    ...shared,
    component: SectionScreen,
    title: 'offer.section',
    link: '/sections/:id',
  },
  EditSection: {
    ...shared,
    component: EditSectionScreen,
    title: 'offer.edit',
    link: '/sections/:id/edit',
  },
} satisfies ScreenTable;
