import {
  registrationFields,
  routes,
  turnSizes,
  type RegistrationRules,
  type TurnBasis,
} from '@aulario/contract';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { useApiForm, type ApiForm } from '../useApiForm';
import { useApiQuery } from '../useApiQuery';
import { useAppNavigation } from '../useAppNavigation';

const { getRules, setRules, countMerits } = routes.registration;

const FIRST_START = 8 * 60;
const LAST_START = 22 * 60;
const USUAL_GAP = 2 * 60;

export interface RulesForm extends ApiForm<z.input<typeof registrationFields>> {
  basis: TurnBasis;
  rows: { id: string }[];
  /** How many active students each turn would hold. */
  sizes: Loadable<number[]>;
  add(): void;
  remove(index: number): void;
}

export function useRegistrationRules(id: string): Loadable<RegistrationRules> {
  return useApiQuery(getRules, { params: { id } });
}

export function useRulesForm(rules: RegistrationRules): RulesForm {
  const { id, creditLimit, turnBasis } = rules;
  const form = useApiForm({
    schema: registrationFields,
    initial: { creditLimit, turnBasis, turns: rules.turns },
    save: (body, call) => call(setRules, { params: { id }, body }),
    success: useTranslation().t('registration.saved'),
    onDone: useAppNavigation().goBack,
  });
  const { control, setValue } = form.fields;
  const list = useFieldArray({ control, name: 'turns' });
  const turns = useWatch({ control, name: 'turns' }) ?? [];
  const basis = useWatch({ control, name: 'turnBasis' }) ?? turnBasis;
  const counts = useApiQuery(
    countMerits,
    turns.length > 0 ? { query: { basis } } : undefined,
    { ambient: true },
  );

  return {
    ...form,
    basis,
    rows: list.fields,
    sizes: mapLoadable(counts, ({ items }) =>
      // A blank minimum admits nobody yet.
      turnSizes(
        turns.map(turn => turn.minimum ?? NaN),
        items,
      ),
    ),
    add: () => {
      const last = turns.at(-1);
      list.append(
        {
          minimum: 0,
          date: last?.date ?? '',
          startMin: last?.startMin
            ? Math.min(last.startMin + USUAL_GAP, LAST_START)
            : FIRST_START,
        },
        { shouldFocus: false },
      );
    },
    remove: index => {
      // Whichever turn is last takes everyone else.
      if (index > 0 && index === turns.length - 1) {
        setValue(`turns.${index - 1}.minimum`, 0);
      }
      list.remove(index);
    },
  };
}
