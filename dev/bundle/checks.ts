import { existsSync, readdirSync } from 'node:fs';
import { join, relative } from 'node:path';
import type { LinkedPackage, PhonePlatform } from './reactNativeCli';

const FOLDER_NOT_SHIPPED = /^(dev|test|bench|server)[\\/]/;
const OUR_TEST_FILE = /^(?!.*node_modules).*\.test\.\w+$/;
const PACKAGE_ROOT = /^.*node_modules[\\/](@[^\\/]+[\\/])?[^\\/]+/;

/** The bundled files of ours that have no place on a phone. */
export function findStrayModules(modules: string[], root: string): string[] {
  return modules
    .map(path => relative(root, path))
    .filter(path => FOLDER_NOT_SHIPPED.test(path) || OUR_TEST_FILE.test(path));
}

/** The bundled packages whose native half would be missing from the app. */
export function findUnlinkedPackages(
  modules: string[],
  linked: LinkedPackage[],
  platform: PhonePlatform,
): string[] {
  const bundledRoots = new Set(
    modules.flatMap(path => PACKAGE_ROOT.exec(path)?.[0] ?? []),
  );
  const linkedRoots = linked
    .filter(({ platforms }) => platforms[platform])
    .map(({ root }) => root);

  return [...bundledRoots].filter(
    root =>
      !isReactNative(root) &&
      hasNativeCode(root, platform) &&
      !linkedRoots.includes(root),
  );
}

function isReactNative(root: string): boolean {
  return root.endsWith(join('node_modules', 'react-native'));
}

function hasNativeCode(root: string, platform: PhonePlatform): boolean {
  const buildFile = platform === 'ios' ? /\.podspec$/ : /^build\.gradle/;
  return [root, join(root, platform)]
    .filter(folder => existsSync(folder))
    .some(folder => readdirSync(folder).some(name => buildFile.test(name)));
}
