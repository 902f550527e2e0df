import { z } from 'zod';

export const language = z.enum(['es', 'en']);
export type Language = z.infer<typeof language>;
export type InBothLanguages<Value> = Record<Language, Value>;

export function inBothLanguages<Value>(
  make: (language: Language) => Value,
): InBothLanguages<Value> {
  return { es: make('es'), en: make('en') };
}
