import { unsavedIn, withSeen, withTyped } from './scoreEdits';

const ana = scores => ({ enrollmentId: 'ana', fullName: 'Ana', scores });
const bookWith = scores => ({
  roster: [ana(scores)],
  assessments: [{ id: 'quiz', name: 'Quiz', weight: 100 }],
});

it('sends what was seen when typing began, although the book has been read again', () => {
  const begun = withTyped({}, ana({}), 'quiz', '3');
  const edits = withTyped(begun, ana({ quiz: 4 }), 'quiz', '3,5');
  expect(unsavedIn(bookWith({ quiz: 4 }), edits).entries).toMatchObject([
    { score: 3.5, lastSeen: null },
  ]);
});

it('keeps what is typed while a save is on its way', () => {
  const sent = withTyped({}, ana({}), 'quiz', '3');
  const { entries } = unsavedIn(bookWith({}), sent);
  const edits = withSeen(withTyped(sent, ana({}), 'quiz', '3.5'), entries);
  expect(unsavedIn(bookWith({ quiz: 3 }), edits).entries).toMatchObject([
    { score: 3.5, lastSeen: 3 },
  ]);
});

it.each(['3.55', '35', 'x', '.'])('never saves %j as a blank', text => {
  const edits = withTyped({}, ana({ quiz: 4 }), 'quiz', text);
  expect(unsavedIn(bookWith({ quiz: 4 }), edits)).toEqual({
    entries: [],
    faulty: [{ student: 'Ana', assessment: 'Quiz' }],
  });
});
