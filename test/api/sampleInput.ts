import { randomUUID } from 'node:crypto';
import { z } from 'zod';

const STRINGS = {
  uuid: randomUUID(),
  date: '2027-02-09',
  email: 'someone@university.example',
};

function sampleOf(schema) {
  const choice = schema.anyOf ?? schema.oneOf;
  if (choice) {
    return sampleOf(choice[0]);
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        (schema.required ?? []).map(key => [
          key,
          sampleOf(schema.properties[key]),
        ]),
      );
    case 'array':
      return Array.from({ length: schema.minItems ?? 0 }, () =>
        sampleOf(schema.items),
      );
    case 'integer':
    case 'number':
      return Math.max(schema.minimum ?? 1, 1);
    case 'boolean':
      return true;
    default:
      return (
        schema.const ??
        schema.enum?.[0] ??
        STRINGS[schema.format] ??
        'x'.repeat(schema.minLength ?? 1)
      );
  }
}

/** The least input that has the shape a route asks for. */
export function sampleInput(route) {
  const parts = ['params', 'query', 'body'].filter(part => route[part]);
  return Object.fromEntries(
    parts.map(part => [
      part,
      sampleOf(z.toJSONSchema(route[part], { io: 'input' })),
    ]),
  );
}
