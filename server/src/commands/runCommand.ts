import { readSettings, type Settings } from '../platform/settings';

/** Runs an operator's command, and ends a failure with its message instead of a stack. */
export function runCommand(
  command: (settings: Settings) => Promise<void>,
): void {
  Promise.resolve()
    .then(() => command(readSettings(process.env)))
    .catch((error: NodeJS.ErrnoException) => {
      console.error(error.message || error.code);
      process.exit(1);
    });
}
