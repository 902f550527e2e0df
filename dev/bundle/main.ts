import { statSync } from 'node:fs';
import { relative } from 'node:path';
import { findStrayModules, findUnlinkedPackages } from './checks';
import { compileToBytecode, findHermesCompiler } from './hermes';
import {
  buildReleaseBundle,
  projectRoot,
  readLinkedPackages,
  type LinkedPackage,
  type PhonePlatform,
} from './reactNativeCli';

function bundleFor(platform: PhonePlatform, linked: LinkedPackage[]): void {
  console.log(`Bundling for ${platform}…`);
  const { file, modules } = buildReleaseBundle(platform);

  const faults = [
    ...findStrayModules(modules, projectRoot).map(
      path => `${path} must not be in a release bundle.`,
    ),
    ...findUnlinkedPackages(modules, linked, platform).map(
      root =>
        `${relative(projectRoot, root)} has native code that is not linked for ${platform}.`,
    ),
  ];
  if (faults.length > 0) {
    throw new Error(faults.join('\n'));
  }
  console.log(`  ${describeFile(file)}, ${modules.length} modules`);

  const compiler = findHermesCompiler();
  if (compiler) {
    console.log(`  ${describeFile(compileToBytecode(compiler, file))}`);
  } else {
    console.warn(
      `  Not compiled: Hermes has no compiler for ${process.platform} on ${process.arch}.`,
    );
  }
}

function describeFile(file: string): string {
  const megabytes = (statSync(file).size / 1e6).toFixed(1);
  return `${relative(projectRoot, file)}: ${megabytes} MB`;
}

try {
  const linked = readLinkedPackages();
  bundleFor('android', linked);
  bundleFor('ios', linked);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
