import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { promisify } from 'node:util';
import { scripts } from '../server/package.json';
import type { Settings } from '../server/src/platform/settings';

export interface ServerProcess {
  url: string;
  pid?: number;
  /** The process and its children, with the memory that each holds. */
  processes(): Promise<{ pid: number; megabytes: number }[]>;
  /** Sends SIGTERM, and resolves to the exit code. */
  stop(): Promise<number | null>;
}

export async function freePort(): Promise<number> {
  const listener = createServer().listen(0, '127.0.0.1');
  await once(listener, 'listening');
  const { port } = listener.address() as AddressInfo;
  await once(listener.close(), 'close');
  return port;
}

async function family(
  rootPid?: number,
): ReturnType<ServerProcess['processes']> {
  const { stdout } = await promisify(execFile)('ps', [
    '-Awwo',
    'pid=,ppid=,rss=,args=',
  ]);
  return stdout
    .split('\n')
    .filter(line => line.includes('src/commands/'))
    .map(line => line.trim().split(/\s+/).map(Number))
    .filter(([pid, parent]) => pid === rootPid || parent === rootPid)
    .map(([pid = 0, , kilobytes = 0]) => ({
      pid,
      megabytes: kilobytes / 1024,
    }));
}

function nodeArguments(script: keyof typeof scripts): string[] {
  return scripts[script].replace(/^(exec )?node /, '').split(' ');
}

function surroundings(settings: Settings): {
  cwd: string;
  env: NodeJS.ProcessEnv;
} {
  const variables = Object.entries(settings).map(([name, value]) => [
    name,
    String(value),
  ]);
  return {
    cwd: join(__dirname, '../server'),
    env: { ...process.env, ...Object.fromEntries(variables) },
  };
}

/** Runs one of the server's scripts to its end. A failure's message has what it printed. */
export function runServerCommand(
  settings: Settings,
  script: keyof typeof scripts,
  ...args: string[]
): Promise<unknown> {
  return promisify(execFile)(
    process.execPath,
    [...nodeArguments(script), ...args],
    surroundings(settings),
  );
}

/** Runs the command of `npm start -w server` on a free port. `log` is an open file for its output. */
export async function spawnServer(
  settings: Settings,
  log?: number,
): Promise<ServerProcess> {
  const port = await freePort();
  const child = spawn(process.execPath, nodeArguments('start'), {
    ...surroundings({ ...settings, PORT: port }),
    stdio: ['ignore', log ?? 'ignore', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = `http://127.0.0.1:${port}`;
  const isHealthy = (): Promise<boolean> =>
    fetch(`${url}/health`).then(
      response => response.ok,
      () => false,
    );

  while (!(await isHealthy())) {
    if (child.exitCode !== null || child.signalCode) {
      throw new Error('The server did not start');
    }
    await sleep(100);
  }
  return {
    url,
    pid: child.pid,
    processes: () => family(child.pid),
    stop: async () => {
      child.kill('SIGTERM');
      await exited;
      return child.exitCode;
    },
  };
}
