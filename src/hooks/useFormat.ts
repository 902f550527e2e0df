import { formats, type Format } from '../services/format';
import { useLanguage } from './useLanguage';

export function useFormat(): Format {
  return formats[useLanguage()];
}
