import fc from 'fast-check';
import { courseLinks } from './courseLinks';

const planOf = needs =>
  Object.entries(needs).map(([id, required]) => ({
    id,
    requisites: required.map(each => ({
      kind: 'pre',
      requiredCourseId: String(each),
    })),
  }));

it('follows requisites both ways, and leaves out what only shares one', () => {
  const plan = planOf({
    A: [],
    B: ['A'],
    C: ['B'],
    D: ['C', 'OTHER'],
    E: ['D'],
    SIBLING: ['B'],
    OTHER: [],
  });
  expect(Object.fromEntries(courseLinks(plan, 'C'))).toEqual({
    A: 'needed',
    B: 'needed',
    C: 'chosen',
    D: 'unlocked',
    E: 'unlocked',
  });
});

it('says that a course unlocks exactly those that need it', () => {
  const anyNeeds = fc.array(fc.uniqueArray(fc.nat(9)), { minLength: 1 });
  fc.assert(
    fc.property(anyNeeds, needs => {
      const plan = planOf(
        needs.map((required, place) => required.filter(each => each < place)),
      );
      const links = courseLinks(plan, '0');
      for (const { id } of plan) {
        expect(links.get(id) === 'unlocked').toBe(
          courseLinks(plan, id).get('0') === 'needed',
        );
      }
    }),
    { seed: 4 },
  );
});
