import { randomUUID } from 'node:crypto';

const DEFAULTS = {
  users: {
    authId: 'fake',
    docNumber: null,
    hasPassword: true,
    mailNotices: true,
  },
  terms: { evalOpen: false, admissionsOpen: false, current: true },
  studentRecords: { status: 'active' },
  sections: {
    status: 'draft',
    teacherId: null,
    roomId: null,
    cancelledAt: null,
  },
  slots: { roomId: null, roomName: null, startDate: null, endDate: null },
  enrollments: { status: 'active' },
  assessments: { released: false },
};

/** Tables in memory, which `givenRecords` fills as it fills the real ones. */
export function memoryTables() {
  const tables = {};
  const all = (table, where = {}) =>
    (tables[table] ?? []).filter(row =>
      Object.entries(where).every(([key, value]) => row[key] === value),
    );
  const find = (table, id) => all(table, { id })[0];

  function insert(table, values) {
    const row = {
      id: randomUUID(),
      createdAt: new Date().toISOString(),
      ...DEFAULTS[table],
      ...values,
    };
    (tables[table] ??= []).push(row);
    return row;
  }

  return {
    all,
    find,
    insert,
    upsert: (table, key, values) =>
      Object.assign(all(table, key)[0] ?? insert(table, key), values),
    setStatus: (table, { id }, status) =>
      Object.assign(find(table, id), { status }),
  };
}

/** Refuses with those of the reasons that are not falsy, if there are any. */
export function refuseIf(...candidates) {
  const reasons = candidates.filter(Boolean);
  if (reasons.length > 0) {
    throw Object.assign(new Error(reasons[0].code), { reasons });
  }
}
