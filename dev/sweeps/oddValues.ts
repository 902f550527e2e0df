import { UNKNOWN_ID, type Place, type Schema } from './sampleInput';

/** Stands for JSON that is nested too deeply for `JSON.stringify` to write. */
export const DEEP_NESTING = '<deep nesting>';

const WRONG_TYPES: unknown[] = [
  undefined,
  null,
  true,
  7,
  'text',
  [],
  [null],
  {},
  { toString: 1 },
  DEEP_NESTING,
];

const TEXTS = [
  '',
  ' ',
  'a\0b',
  '\ud800',
  '\u202e',
  '\u0301',
  '😀',
  'ß',
  '%_\\',
  `'"<&>{,}`,
  'a\r\nb',
  '..',
  '-1',
  'constructor',
  '__proto__',
  'x'.repeat(10_000),
];

const NUMBERS = [
  0,
  -1,
  0.001,
  1e-320,
  32_768,
  2 ** 31,
  -(2 ** 31) - 1,
  2 ** 53 - 1,
  1e308,
  'NaN',
  '1e999',
];

const DAYS = [
  '2027-02-30',
  '2027-13-01',
  '0000-01-01',
  '0001-01-01',
  '1900-01-01',
  '2199-12-31',
  '9999-12-31',
  'infinity',
];

const BY_FORMAT: Record<string, string[]> = {
  date: DAYS,
  'date-time': DAYS.flatMap(day => [
    `${day}T00:00:00Z`,
    `${day}T23:59:59-23:59`,
  ]),
  uuid: [UNKNOWN_ID, `${UNKNOWN_ID}\0`, 'not-an-id'],
};

const CURSORS = [
  ...['', 'a\0b', '\ud800', '1', '2027-02-30', 'infinity'].flatMap(key =>
    [UNKNOWN_ID, 'x', 2 ** 53 - 1].map(id => [key, id]),
  ),
  [],
  null,
].map(position => Buffer.from(JSON.stringify(position)).toString('base64url'));

// What only just fits the contract gets furthest.
function extremes(schema: Schema, sample: unknown): unknown[] {
  const { minimum, maximum, maxLength = 1, maxItems = 1000 } = schema;
  if (Array.isArray(sample)) {
    return [2, Math.min(maxItems, 1000)].map(count =>
      Array(count).fill(sample[0]),
    );
  }
  switch (typeof sample) {
    case 'number':
      return [...NUMBERS, minimum, maximum];
    case 'object':
      return [
        ...TEXTS.map(text => ({ ...sample, [text]: text })),
        { ...sample, extra: DEEP_NESTING },
      ];
    case 'string':
      return (
        BY_FORMAT[schema.format ?? ''] ?? [
          ...TEXTS,
          ...['x', 'ß', '語'].map(letter => letter.repeat(maxLength)),
        ]
      );
    default:
      return [];
  }
}

/** What to send in the place of a well-formed `sample`. */
export function oddValues(
  schema: Schema,
  place: Place,
  sample: unknown,
): unknown[] {
  return [
    ...WRONG_TYPES,
    ...extremes(schema, sample),
    ...(place.includes('cursor') ? CURSORS : []),
  ];
}

export const ODD_FILES = [
  '',
  'ffd8ff',
  '89504e470d0a1a0a',
  '504b0304',
  '255044462d',
  'fffe00',
  '612c000a22',
].flatMap(hex =>
  ['photo.jpg', 'a\0b.pdf', `../${'語'.repeat(300)}.csv`].map(
    name => new File([Buffer.from(hex, 'hex')], name),
  ),
);
