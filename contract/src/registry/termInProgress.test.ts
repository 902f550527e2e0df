import { termInProgress } from './termInProgress';

const ended = { name: 'ended', start: '2026-08-01', end: '2026-12-01' };
const next = {
  name: 'next',
  start: '2027-02-01',
  end: '2027-06-01',
  current: true,
};

it.each([
  ['2026-12-05', { gradesOpen: true }, {}, 'ended'],
  ['2026-12-05', { gradesOpen: false }, {}, 'next'],
  ['2027-01-20', { gradesOpen: true }, { enrollOpen: true }, 'next'],
  ['2027-02-01', { gradesOpen: true }, {}, 'next'],
])(
  'on %s, with %j and then %j, is the %s term',
  (today, before, after, name) => {
    const terms = [
      { ...next, ...after },
      { ...ended, ...before },
    ];
    expect(termInProgress(terms, today).name).toBe(name);
  },
);
