import { parseArgs } from 'node:util';
import { prepareDatabase } from '../server/src/platform/database/prepare';
import { readSettings } from '../server/src/platform/settings';
import { startServer } from '../server/src/startServer';
import { openDevDatabase } from './database/devDatabase';
import { loadDemo, loadRegistrarOnly } from './demo/loadDemo';
import { TEST_LOGINS, TEST_PASSWORD } from './demo/testLogins';
import { startMailbox } from './mailbox/mailbox';
import { serveLivePreview } from './preview/livePreview';

async function main(): Promise<void> {
  const flag = { type: 'boolean', default: false } as const;
  const { empty, reset } = parseArgs({
    options: { empty: flag, reset: flag },
  }).values;

  const database = await openDevDatabase(
    empty ? 'aulario_dev_empty' : 'aulario_dev',
    reset,
  );
  const mailbox = await startMailbox();
  const { HOST, PORT = '4000' } = process.env;
  const settings = readSettings({
    HOST,
    PORT,
    DATABASE_URL: database.url,
    APP_SECRET: database.secret,
    SMTP_URL: mailbox.url,
    MAIL_FROM: 'Aulario <aulario@altiplano.example>',
    PUBLIC_URL: `http://localhost:${PORT}`,
    LOG_LEVEL: 'warn',
  });
  await prepareDatabase(settings);
  const api = await startServer(settings);

  if (!database.isLoaded) {
    console.log(empty ? 'Naming a registrar…' : 'Loading the demo university…');
    await (empty ? loadRegistrarOnly : loadDemo)(settings, api.url);
    await database.markLoaded();
  }

  const logins = empty ? [TEST_LOGINS.registrar] : Object.values(TEST_LOGINS);
  const preview = await serveLivePreview(api.url, {
    logins,
    password: TEST_PASSWORD,
    mails: mailbox.mails,
  });
  console.log(`
  App      ${preview.url}
  Mailbox  ${preview.url}mailbox
  API      ${api.url}

  Test logins, with the password "${TEST_PASSWORD}" or a code from the mailbox:
${logins.map(({ email }) => `    ${email}`).join('\n')}
`);
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exit(1);
});
