import { campusTime, type Api, type Role } from '@aulario/contract';
import { storePassword } from '../../server/src/accounts/passwords';
import { openSession } from '../../server/src/accounts/sessions';
import { nameRegistrar } from '../../server/src/people/nameRegistrar';
import type { Database } from '../../server/src/platform/database/connections';
import type { Settings } from '../../server/src/platform/settings';
import type { ScreenName } from '../../src/types/screens';
import { apiClient, type CallOptions } from '../apiClient';
import { chance } from '../seededRandom';
import { TEST_LOGINS, TEST_PASSWORD, type TestLogin } from './testLogins';

/** A person, signed in. The demo is entered through the API, so it obeys every rule. */
export interface Actor {
  id: string;
  api: Api<CallOptions>;
  refreshToken: string;
}

export interface Sample {
  params: Record<string, string>;
  as?: Role;
}

export interface Demo {
  today: string;
  owner: Database;
  logins: Record<Role, Actor>;
  samples: Map<ScreenName, Sample>;
  signIn(userId: string): Promise<Actor>;
  addPerson(person: TestLogin): Promise<Actor>;
  /** Says which record the screenshots show on these screens, and as whom if not their first role. */
  show(screens: ScreenName[], params: Sample['params'], as?: Role): void;
}

export interface Installation {
  db: Database;
  settings: Settings;
  apiUrl: string;
}

async function signIn(installation: Installation, id: string): Promise<Actor> {
  const { accessToken, refreshToken } = await openSession(
    installation,
    id,
    'Demo',
  );
  return { id, refreshToken, api: apiClient(installation.apiUrl, accessToken) };
}

function setTestPassword(
  installation: Installation,
  { id }: Actor,
): Promise<void> {
  return storePassword(installation, {
    userId: id,
    password: TEST_PASSWORD,
    endOtherSessions: false,
  });
}

export async function addRegistrar(installation: Installation): Promise<Actor> {
  const { email, fullName } = TEST_LOGINS.registrar;
  const registrar = await signIn(
    installation,
    await nameRegistrar(installation.db, email),
  );
  await registrar.api.accounts.updateMe({ body: { fullName } });
  await setTestPassword(installation, registrar);
  return registrar;
}

export async function startDemo(installation: Installation): Promise<Demo> {
  const registrar = await addRegistrar(installation);
  const { timeZone } = await registrar.api.registry.updateInstitution({
    body: { name: 'Universidad del Altiplano' },
  });

  const demo: Demo = {
    today: campusTime(new Date(), timeZone).date,
    owner: installation.db,
    logins: { registrar } as Demo['logins'],
    samples: new Map(),
    signIn: id => signIn(installation, id),
    show: (screens, params, as) =>
      screens.forEach(screen => demo.samples.set(screen, { params, as })),
    addPerson: async person => {
      const docNumber = String(1e9 + Math.floor(chance(person.email) * 1e8));
      const { id } = await registrar.api.people.createPerson({
        body: { ...person, docNumber },
      });
      const actor = await demo.signIn(id);
      // Years of history would flood the mailbox.
      await actor.api.accounts.updateMe({ body: { mailNotices: false } });
      return actor;
    },
  };

  for (const role of Object.keys(TEST_LOGINS) as Role[]) {
    demo.logins[role] ??= await demo.addPerson(TEST_LOGINS[role]);
    await setTestPassword(installation, demo.logins[role]);
  }
  return demo;
}
