import { randomUUID } from 'node:crypto';
import { refuseIf } from './tables';

export const openSession = (db, userId) =>
  db.insert('sessions', {
    userId,
    accessToken: randomUUID(),
    refreshToken: randomUUID(),
  });

export const accounts = {
  signIn({ db, body: { email, password } }) {
    const [user] = db.all('users', { email, password });
    refuseIf(
      !password && { code: 'wrong_code' },
      password && !user && { code: 'wrong_credentials' },
    );
    return openSession(db, user.id);
  },

  refresh({ db, body }) {
    const [session] = db.all('sessions', body);
    refuseIf(!session && { code: 'unauthenticated' });
    return Object.assign(session, { accessToken: randomUUID() });
  },

  signOut: ({ session }) =>
    Object.assign(session, { accessToken: null, refreshToken: null }),
  getMe: ({ caller }) => caller,
  setPassword: ({ caller, body }) => Object.assign(caller, body),
};

/** What the screens read beside the main calls. */
export const registry = {
  getInstitution: () => ({
    name: null,
    currency: 'COP',
    timeZone: 'America/Bogota',
    minCredits: 1,
    maxCredits: 10,
  }),
  listTerms: ({ db }) => db.all('terms'),
  listMyRecords: ({ db, caller }) =>
    db.all('studentRecords', { userId: caller.id }).map(record => ({
      ...record,
      fullName: caller.fullName,
      programName: db.find('programs', record.programId).name,
      planVersion: db.find('studyPlans', record.planId).version,
      termId: record.entryTermId,
      termName: db.find('terms', record.entryTermId).name,
    })),
};
