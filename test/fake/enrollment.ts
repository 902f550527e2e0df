import { refuseIf } from './tables';

const overlap = (a, b) =>
  a.weekday === b.weekday && a.startMin < b.endMin && b.startMin < a.endMin;

function reasonsAgainst(db, record, section) {
  const held = db.all('enrollments', {
    studentId: record.userId,
    termId: section.termId,
  });
  const takes = code => held.some(seat => seat.courseCode === code);
  const passed = courseCode =>
    db.all('courseResults', { recordId: record.id, courseCode, passed: true })
      .length > 0;
  const [course] = db.all('courses', {
    planId: record.planId,
    code: section.courseCode,
  });
  const lacking = kind =>
    db
      .all('requisites', { courseId: course?.id, kind })
      .map(link => db.find('courses', link.requiredCourseId))
      .filter(({ code }) => !passed(code) && !(kind === 'co' && takes(code)));
  const wanted = db.all('slots', { sectionId: section.id });

  const rules = {
    enrollment_closed: !db.find('terms', section.termId).enrollOpen,
    not_published: section.status !== 'published',
    inactive_student: record.status !== 'active',
    not_in_plan: !course,
    already_enrolled: takes(section.courseCode),
    already_passed: passed(section.courseCode),
    full:
      db.all('enrollments', { sectionId: section.id }).length >=
      section.capacity,
  };
  return [
    ...Object.keys(rules)
      .filter(code => rules[code])
      .map(code => ({ code, course: section.courseName })),
    ...lacking('pre').map(({ name }) => ({
      code: 'missing_prereq',
      course: name,
    })),
    ...lacking('co').map(({ name }) => ({
      code: 'missing_coreq',
      course: name,
    })),
    ...held
      .map(({ sectionId }) => ({
        code: 'clash',
        course: db.find('sections', sectionId).courseName,
        times: db
          .all('slots', { sectionId })
          .filter(busy => wanted.some(slot => overlap(slot, busy))),
      }))
      .filter(({ times }) => times.length > 0),
  ];
}

function asOffered(db, record, section) {
  const { credits, semester } = db.find('courses', section.courseId);
  const seats = db.all('enrollments', { sectionId: section.id });
  const mine = seats.find(seat => seat.studentId === record.userId);
  return {
    ...section,
    credits,
    semester,
    teacherName: db.find('users', section.teacherId)?.fullName ?? null,
    roomName: db.find('rooms', section.roomId)?.name ?? null,
    coTeachers: [],
    slots: db.all('slots', { sectionId: section.id }),
    enrolled: seats.length,
    seatsLeft: section.capacity - seats.length,
    waiting: 0,
    waitlistPlace: null,
    enrollment: mine ? { ...mine, neededBy: [] } : null,
    reasons: mine ? [] : reasonsAgainst(db, record, section),
  };
}

const recordOf = (db, caller) =>
  db.all('studentRecords', { userId: caller.id }).at(-1);

export const enrollment = {
  listSections: ({ db, caller, query }) =>
    db
      .all('sections', { termId: query.termId, status: 'published' })
      .map(section => asOffered(db, recordOf(db, caller), section)),

  enroll({ db, caller, body: { sectionId } }) {
    const record = recordOf(db, caller);
    const { reasons, termId, courseCode } = asOffered(
      db,
      record,
      db.find('sections', sectionId),
    );
    refuseIf(...reasons);
    return db.upsert(
      'enrollments',
      { studentId: caller.id, sectionId },
      { recordId: record.id, termId, courseCode },
    );
  },
};
