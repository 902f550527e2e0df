import type { FlowState } from './flow';

type CommonState =
  | 'draft'
  | 'open'
  | 'submitted'
  | 'returned'
  | 'approved'
  | 'rejected'
  | 'withdrawn'
  | 'closed';

// A Spanish state agrees with its record: «plan aprobado», «solicitud aprobada».
function statesEndingIn(ending: 'o' | 'a'): Record<CommonState, FlowState> {
  return {
    draft: { en: 'Draft', es: 'Borrador', tone: 'neutral' },
    open: { en: 'Open', es: `Abiert${ending}`, tone: 'info' },
    submitted: {
      en: 'Submitted',
      es: `Enviad${ending}`,
      tone: 'info',
      pending: true,
    },
    returned: { en: 'Returned', es: `Devuelt${ending}`, tone: 'waiting' },
    approved: { en: 'Approved', es: `Aprobad${ending}`, tone: 'good' },
    rejected: { en: 'Rejected', es: `Rechazad${ending}`, tone: 'bad' },
    withdrawn: { en: 'Withdrawn', es: `Retirad${ending}`, tone: 'neutral' },
    closed: { en: 'Closed', es: `Cerrad${ending}`, tone: 'neutral' },
  };
}

/** The states that several flows have, by the gender of the record's name in Spanish. */
export const commonStates = {
  masculine: statesEndingIn('o'),
  feminine: statesEndingIn('a'),
};
