import { join } from 'node:path';
import { prepareDatabase } from '../platform/database/prepare';
import { superviseWorkers } from '../platform/processes';
import { runCommand } from './runCommand';

runCommand(async settings => {
  await prepareDatabase(settings);
  await superviseWorkers(join(__dirname, 'worker.ts'), settings.PROCESSES);
});
