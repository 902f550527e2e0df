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
