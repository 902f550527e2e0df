import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync, rmSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';

export type PhonePlatform = 'android' | 'ios';

export interface LinkedPackage {
  root: string;
  platforms: Partial<Record<PhonePlatform, object | null>>;
}

export interface Bundle {
  file: string;
  /** The absolute path of every module inside. */
  modules: string[];
}

export const projectRoot = resolve(__dirname, '../..');
export const reactNativeRoot = dirname(
  require.resolve('react-native/package.json'),
);

function runCli(args: string[]): string {
  return execFileSync(
    process.execPath,
    [join(reactNativeRoot, 'cli.js'), ...args],
    {
      cwd: projectRoot,
      encoding: 'utf8',
      stdio: 'pipe',
    },
  );
}

/** The packages that Gradle and CocoaPods will compile into the app. */
export function readLinkedPackages(): LinkedPackage[] {
  const config: { dependencies: Record<string, LinkedPackage> } = JSON.parse(
    runCli(['config']),
  );
  return Object.values(config.dependencies);
}

export function buildReleaseBundle(platform: PhonePlatform): Bundle {
  const folder = join(projectRoot, 'build', 'bundle', platform);
  const file = join(folder, 'index.bundle');
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });

  runCli([
    'bundle',
    '--entry-file=index.js',
    `--platform=${platform}`,
    '--dev=false',
    // The native builds leave minifying to Hermes too.
    '--minify=false',
    `--bundle-output=${file}`,
    `--sourcemap-output=${file}.map`,
    `--assets-dest=${folder}`,
  ]);

  const map: { sources: string[] } = JSON.parse(
    readFileSync(`${file}.map`, 'utf8'),
  );
  return { file, modules: map.sources.map(path => resolve(projectRoot, path)) };
}
