import { obstaclesOf, offerTotals, sectionStanding } from './standing';

const offered = (codes, fields = {}) => ({
  enrollment: null,
  reasons: codes.map(code => ({ code })),
  ...fields,
});

it.each([
  [[], 'open'],
  [['enrollment_closed'], 'barred'],
  [['enrollment_closed', 'full'], 'full'],
  [['full', 'missing_prereq'], 'blocked'],
  [['already_enrolled', 'clash'], 'elsewhere'],
  [['enrollment_closed', 'already_passed', 'full'], 'passed'],
])('a section with the reasons %j is %s', (codes, standing) => {
  expect(sectionStanding(offered(codes))).toBe(standing);
});

it("totals one record's seats, and counts an open course once", () => {
  const sections = [
    offered([], { credits: 4, enrollment: { recordId: 'law' } }),
    offered([], { credits: 3, enrollment: { recordId: 'music' } }),
    offered([], { courseCode: 'A' }),
    offered([], { courseCode: 'A' }),
    offered(['full'], { courseCode: 'B' }),
  ];
  expect(offerTotals(sections, 'law')).toEqual({
    courses: 1,
    credits: 4,
    openCourses: 1,
  });
});

it('does not count a clash with the group that a swap gives up', () => {
  const [own, other] = ['A', 'B'].map(course => ({ code: 'clash', course }));
  const reasons = [{ code: 'already_enrolled' }, own, other];
  expect(obstaclesOf(offered([], { courseName: 'A', reasons }))).toEqual([
    other,
  ]);
});
