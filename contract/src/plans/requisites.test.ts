import {
  coursesRequiring,
  lateRequisites,
  requiredCourses,
} from './requisites';

const needs = (requiredCourseId, kind) => ({ requiredCourseId, kind });
const courses = [
  { id: 'a', requisites: [] },
  { id: 'b', requisites: [needs('a', 'co')] },
  { id: 'c', requisites: [needs('b', 'pre'), needs('a', 'pre')] },
];
const [a, b, c] = courses;

it("finds a course's requisites of one kind, in the plan's order", () => {
  expect(requiredCourses(courses, c.requisites, 'pre')).toEqual([a, b]);
  expect(requiredCourses(courses, b.requisites, 'pre')).toEqual([]);
});

it('finds what depends on a course, in either way', () => {
  expect(coursesRequiring(courses, 'a')).toEqual([b, c]);
  expect(coursesRequiring(courses, 'c')).toEqual([]);
});

it.each([
  ['pre', { semester: 1 }, false],
  ['pre', { semester: 2 }, true],
  ['co', { semester: 2 }, false],
  ['co', { semester: 3 }, true],
  ['pre', { semester: 3, electiveGroupId: 'arts' }, false],
])(
  'for semester 2, a %srequisite with %j is late: %s',
  (kind, fields, isLate) => {
    const required = { ...a, ...fields };
    const course = { semester: 2, requisites: [needs('a', kind)] };
    expect(lateRequisites([required], course)).toEqual(
      isLate ? [required] : [],
    );
  },
);
