import type { HistoryEntry } from '@aulario/contract';
import { joinEntries } from './joinEntries';

const entry = (field: string, more = {}): HistoryEntry => ({
  id: 1,
  at: '2027-02-01T10:00:00.000Z',
  actorName: 'Ana',
  subject: 'legal_case',
  subjectId: 'case',
  subjectName: 'JUR-2027-00001',
  changes: [{ field, old: null, new: 1 }],
  reason: null,
  ...more,
});

it("joins one save's entries in the order in which they were made", () => {
  const entries = [
    entry('due'),
    entry('state', { reason: 'Why' }),
    entry('owner'),
  ];
  expect(joinEntries(entries)).toMatchObject([
    {
      changes: [{ field: 'owner' }, { field: 'state' }, { field: 'due' }],
      reason: 'Why',
    },
  ]);
  expect(entries[0]).toEqual(entry('due'));
});

it.each([
  { at: '2027-02-01T10:00:00.001Z' },
  { actorName: 'Luis' },
  { subjectId: 'other' },
  { reason: 'Another' },
])('keeps apart an entry with %j', difference => {
  expect(
    joinEntries([entry('due', { reason: 'Why' }), entry('due', difference)]),
  ).toHaveLength(2);
});
