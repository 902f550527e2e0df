import { notices } from '@aulario/contract';
import { screenEntries } from '../config/screens';
import { resolveLink } from './links';

it.each(screenEntries)('$link opens $name', ({ name, link }) => {
  expect(resolveLink(`aulario:/${link.replace(/:\w+/g, 'x')}`).entry.name).toBe(
    name,
  );
});

it('reads parameters from the path and the query', () => {
  expect(resolveLink('/rooms/7?termId=9').params).toEqual({
    id: '7',
    termId: '9',
  });
});

it.each(Object.entries(notices))(
  'the notice %s links to a screen',
  (_kind, notice) => {
    const anyFacts = new Proxy(
      { subject: 'application' },
      { get: (known, name) => known[name] ?? 'x' },
    );
    expect(resolveLink(notice.link(anyFacts))).toBeDefined();
  },
);
