import { en } from './en';
import { es } from './es';

/** Each key, with the placeholders of its text. */
function outline(texts, prefix = '') {
  return Object.entries(texts).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [`${prefix}${key} ${(value.match(/{{\w+/g) ?? []).sort()}`]
      : outline(value, `${prefix}${key}.`),
  );
}

it('has the same keys and placeholders in both languages', () => {
  expect(outline(es).sort()).toEqual(outline(en).sort());
});
