import { byId, page, pageQuery, type Routes } from '../core';
import {
  dropRequest,
  enrollment,
  newEnrollment,
  newTimetable,
  offeredSection,
  recordEnrollment,
  termOfferQuery,
} from './schemas';

export const enrollmentRoutes = {
  listSections: {
    method: 'GET',
    path: '/sections',
    summary:
      "A term's sections. A student gets their plan's in one page, with what would block each",
    access: 'signedIn',
    query: termOfferQuery,
    response: page(offeredSection),
  },
  enroll: {
    method: 'POST',
    path: '/enrollments',
    summary: 'Take a seat. Asking again for one that you hold changes nothing',
    access: ['student'],
    body: newEnrollment,
    response: enrollment,
    status: 201,
  },
  enrollBatch: {
    method: 'POST',
    path: '/enrollments/batch',
    summary:
      'Take every seat of a timetable, or none. Each reason names its `sectionId`',
    access: ['student'],
    body: newTimetable,
    response: page(enrollment),
    status: 201,
  },
  drop: {
    method: 'POST',
    path: '/enrollments/:id/drop',
    summary: 'Give up a seat',
    access: ['student', 'registrar'],
    params: byId,
    body: dropRequest,
    response: enrollment,
  },
  swap: {
    method: 'POST',
    path: '/enrollments/:id/swap',
    summary:
      'Trade a seat for one in another section, which is the reply. A refusal leaves the old seat',
    access: ['student'],
    params: byId,
    body: newEnrollment.pick({ sectionId: true }),
    response: enrollment,
  },
  listRecordEnrollments: {
    method: 'GET',
    path: '/student-records/:id/enrollments',
    summary: "A student record's enrollments, newest first",
    access: ['registrar'],
    params: byId,
    query: pageQuery,
    response: page(recordEnrollment),
  },
} as const satisfies Routes;
