import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import mark from '../../assets/mark.json';
import { dependencies } from '../../package.json';
import { projectRoot } from './reactNativeCli';

// No native build runs with the tests, so these catch what would drift unseen.

const read = (path: string) => readFileSync(join(projectRoot, path), 'utf8');
const permissionsIn = (manifest: string) =>
  read(manifest).match(/android\.permission\.\w+/g) ?? [];
const usageTextsIn = (path: string) =>
  read(path)
    .match(/NS\w+UsageDescription/g)
    ?.sort();

test("the manifest keeps or removes each permission in a library's source", () => {
  const merged = Object.keys(dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(manifest => existsSync(join(projectRoot, manifest)))
    .flatMap(permissionsIn);

  expect(merged).not.toEqual([]);
  expect(permissionsIn('android/app/src/main/AndroidManifest.xml')).toEqual(
    expect.arrayContaining(merged),
  );
});

test.each(['es', 'en'])('each iOS permission has its text in %s', language => {
  expect(
    usageTextsIn(`ios/Aulario/${language}.lproj/InfoPlist.strings`),
  ).toEqual(usageTextsIn('ios/Aulario/Info.plist'));
});

test.each(
  readdirSync(join(projectRoot, 'assets/fonts')).filter(name =>
    name.endsWith('.ttf'),
  ),
)('iOS copies and registers %s', font => {
  expect(read('ios/Aulario.xcodeproj/project.pbxproj')).toContain(
    `${font} in Resources`,
  );
  expect(read('ios/Aulario/Info.plist')).toContain(font);
});

test.each([
  'android/app/src/main/res/drawable/ic_launcher_foreground.xml',
  'android/app/src/main/res/drawable/ic_notification.xml',
  'android/app/src/main/res/drawable/launch_mark.xml',
  'ios/Aulario/Images.xcassets/LaunchMark.imageset/LaunchMark.svg',
])('%s draws the current mark', path => {
  expect(read(path)).toContain(mark.path);
});
