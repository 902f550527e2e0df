import { writeAmount } from '@aulario/contract';
import { useInstitution } from '../registry/useInstitution';
import { useLanguage } from '../useLanguage';

/** Writes an amount in the institution's currency: `12.500.000 COP`. */
export function useMoney(): (amount: number | string) => string {
  const language = useLanguage();
  const currency = useInstitution().data?.currency ?? '';
  return amount => `${writeAmount(amount, language)}\u00a0${currency}`;
}
