import { prepareDatabase } from '../platform/database/prepare';
import { startServer } from '../startServer';
import { runCommand } from './runCommand';

runCommand(async settings => {
  await prepareDatabase(settings);
  const server = await startServer(settings);
  await new Promise(resolve =>
    process.once('SIGINT', resolve).once('SIGTERM', resolve),
  );
  await server.stop();
});
