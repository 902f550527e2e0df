import type { University } from './academicYears';
import type { Demo } from './demo';

/** A full section with three in line, of whom the test student is second. */
export async function addWaitlist(
  { logins: { student, director, registrar }, owner, signIn }: Demo,
  { liveTerm }: University,
): Promise<void> {
  const { items } = await student.api.enrollment.listSections({
    query: { termId: liveTerm.id },
  });
  const section = items
    .filter(
      each =>
        !each.enrollment && each.reasons.length === 0 && each.enrolled > 2,
    )
    .at(-1);
  if (!section) {
    throw new Error('The test student has no section left to wait for');
  }

  const params = { id: section.id };
  const seats = await owner
    .selectFrom('enrollments')
    .select(['id', 'studentId', 'recordId'])
    .where('sectionId', '=', section.id)
    .where('status', '=', 'active')
    .orderBy('createdAt', 'desc')
    .limit(2)
    .execute();
  const line = [];
  for (const { id, studentId, recordId } of seats) {
    const held = await registrar.api.enrollment.listRecordEnrollments({
      params: { id: recordId },
      query: {},
    });
    const together = held.items
      .find(each => each.id === id)
      ?.neededBy.map(each => each.id);
    await registrar.api.enrollment.drop({
      params: { id },
      body: { together, reason: 'El pago se registró fuera de plazo' },
    });
    line.push(await signIn(studentId));
  }
  await director.api.offer.updateSection({
    params,
    body: { capacity: section.enrolled - seats.length },
  });

  line.splice(1, 0, student);
  for (const { api } of line) {
    await api.waitlists.join({ params, body: {} });
  }
}
