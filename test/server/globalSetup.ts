import {
  createScratch,
  dropScratch,
  scratchSettings,
} from '../../dev/database/scratch';
import { prepareDatabase } from '../../server/src/platform/database/prepare';

/** Migrates one database, of which every test file gets a copy. */
export default async function globalSetup() {
  const scratch = await createScratch('test').catch(error => {
    console.error(`\n${error.message}`);
    process.exit(1);
  });
  await prepareDatabase(scratchSettings(scratch)).catch(async error => {
    await dropScratch(scratch);
    throw error;
  });
  process.env.TEST_SCRATCH = JSON.stringify(scratch);
}
