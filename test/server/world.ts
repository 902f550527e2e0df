import { bindApi } from '@aulario/contract';
import assert from 'node:assert';
import { sendOverHttp } from '../../dev/apiClient';
import { administer, databaseUrl } from '../../dev/database/postgres';
import { copyScratch, scratchSettings } from '../../dev/database/scratch';
import { startMailbox } from '../../dev/mailbox/mailbox';
import { openSession } from '../../server/src/accounts/sessions';
import {
  openPool,
  ownerLogin,
  queryBuilder,
  requestLogin,
} from '../../server/src/platform/database/connections';
import { sha256 } from '../../server/src/platform/secrets';
import { startServer } from '../../server/src/startServer';
import { givenRecords, tablesOf } from './given';

/** Also fails on a reply that lacks a field of the contract, or leaks one beyond it. */
export function checkedApi(send) {
  return bindApi(async (route, input) => {
    const reply = await send(route, input);
    assert.deepEqual(reply, route.response?.parse(reply));
    return reply;
  });
}

/** A real API, database and SMTP server, all empty. */
export async function startWorld() {
  const scratch = JSON.parse(process.env.TEST_SCRATCH);
  const database = await copyScratch(scratch);
  const mailbox = await startMailbox();
  const settings = scratchSettings(scratch, {
    DATABASE_URL: databaseUrl(scratch.url, database),
    DATABASE_POOL_SIZE: '6',
    SMTP_URL: mailbox.url,
  });
  const server = await startServer(settings);
  const owner = queryBuilder(
    openPool({ ...ownerLogin(settings), max: 2 }, console.error),
  );
  const requestPool = openPool(
    { ...requestLogin(settings), max: 4 },
    console.error,
  );

  const apiWith = accessToken =>
    checkedApi(sendOverHttp(server.url, accessToken));

  /** Runs SQL as the request role, with the API bypassed. Resolves to the rows. */
  const sqlWith = accessToken => async (text, values?) => {
    const client = await requestPool.connect();
    try {
      await client.query('begin');
      if (accessToken) {
        await client.query('select app.authenticate($1, null)', [
          sha256(accessToken),
        ]);
      }
      return (await client.query(text, values)).rows;
    } finally {
      await client.query('commit').finally(() => client.release());
    }
  };

  async function signedIn(user) {
    const tokens = await openSession({ db: owner, settings }, user.id);
    return {
      ...user,
      tokens,
      api: apiWith(tokens.accessToken),
      sql: sqlWith(tokens.accessToken),
    };
  }

  return {
    url: server.url,
    settings,
    mailbox,
    owner,
    apiWith,
    signedIn,
    anonymous: { api: apiWith(undefined), sql: sqlWith(undefined) },
    given: givenRecords(tablesOf(owner), signedIn),
    lastCode: email =>
      /\d{6}/.exec(mailbox.mails.find(mail => mail.to === email).text)[0],
    async stop() {
      await Promise.all([server.stop(), owner.destroy(), requestPool.end()]);
      await mailbox.stop();
      await administer(scratch.url, `drop database ${database}`);
    },
  };
}

export type World = Awaited<ReturnType<typeof startWorld>>;
