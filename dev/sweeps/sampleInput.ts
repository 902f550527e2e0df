import type { AnyRouteInput, Route } from '@aulario/contract';
import { z } from 'zod';

export type Schema = z.core.JSONSchema.JSONSchema;

/** Where a value lies in an input, such as `['body', 'slots', 0, 'day']`. */
export type Place = (string | number)[];

export interface Chooser {
  id(place: Place): string;
  among<Option>(options: readonly Option[], place: Place): Option;
  includes(optional: Place): boolean;
  visit?(schema: Schema, place: Place): void;
}

export const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

const LEAST: Chooser = {
  id: () => UNKNOWN_ID,
  among: options => options[0] as (typeof options)[number],
  includes: () => false,
};

const BY_FORMAT: Record<string, string[]> = {
  date: ['2090-02-09', '2090-06-30'],
  'date-time': ['2090-02-09T08:00:00Z'],
};

const TEXTS = ['Aula 101', '123456', '3001234567', 'COP', '/home', 'code:A'];

function sampleText(
  { pattern = '', minLength = 0, maxLength }: Schema,
  place: Place,
  choose: Chooser,
): string {
  // JSON Schema has no word of a format that is checked after trimming.
  if (/email$/i.test(place.join())) {
    return 'someone@university.example';
  }
  const fitting = TEXTS.filter(text => new RegExp(pattern).test(text));
  return choose
    .among(fitting.length > 0 ? fitting : TEXTS, place)
    .padEnd(minLength, 'x')
    .slice(0, maxLength);
}

function sampleOf(schema: Schema, place: Place, choose: Chooser): unknown {
  const choices = schema.anyOf ?? schema.oneOf;
  if (choices) {
    const filled = choices.filter(({ type }) => type !== 'null');
    return sampleOf(choose.among(filled, place), place, choose);
  }
  choose.visit?.(schema, place);
  const inner = (key: string | number, part: unknown): unknown =>
    sampleOf((part ?? {}) as Schema, [...place, key], choose);
  const listed =
    'const' in schema
      ? [schema.const]
      : (schema.enum ?? BY_FORMAT[schema.format ?? '']);
  if (listed) {
    return choose.among(listed, place);
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(
            ([key]) =>
              schema.required?.includes(key) ||
              choose.includes([...place, key]),
          )
          .map(([key, property]) => [key, inner(key, property)]),
      );
    case 'array':
      return Array.from(
        { length: schema.minItems || Number(choose.includes([...place, 0])) },
        (_item, index) => inner(index, schema.items),
      );
    case 'integer':
    case 'number':
      return Math.min(
        Math.max(schema.minimum ?? 1, choose.among([1, 5, 600], place)),
        schema.maximum ?? Infinity,
      );
    case 'boolean':
      return choose.among([true, false], place);
    default:
      return schema.format === 'uuid'
        ? choose.id(place)
        : sampleText(schema, place, choose);
  }
}

const converted = new Map<z.ZodType, Schema>();

function jsonSchemaOf(schema: z.ZodType): Schema {
  const json = converted.get(schema) ?? z.toJSONSchema(schema, { io: 'input' });
  converted.set(schema, json);
  return json;
}

/** An input with the shape that a route asks for: the least one, unless told how to choose. */
export function sampleInput(route: Route, choose = LEAST): AnyRouteInput {
  return Object.fromEntries(
    (['params', 'query', 'body'] as const).flatMap(part => {
      const schema = route[part];
      return schema
        ? [[part, sampleOf(jsonSchemaOf(schema), [part], choose)]]
        : [];
    }),
  );
}
