import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { findStrayModules, findUnlinkedPackages } from './checks';

const root = mkdtempSync(join(tmpdir(), 'aulario-bundle-'));
afterAll(() => rmSync(root, { recursive: true }));

function install(name: string, ...files: string[]) {
  const folder = join(root, 'node_modules', name);
  for (const file of ['lib/index.js', ...files]) {
    mkdirSync(dirname(join(folder, file)), { recursive: true });
    writeFileSync(join(folder, file), '');
  }
  return { root: folder, module: join(folder, 'lib/index.js') };
}

test('tooling, server code and tests are strays, and the app is not', () => {
  const strays = [
    'dev/push/inboxPushChannel.ts',
    'test/fake.ts',
    'bench/main.ts',
    'server/src/main.ts',
    'src/device/links.test.ts',
  ];
  const shipped = [
    'index.js',
    'src/device/links.ts',
    'contract/src/index.ts',
    'node_modules/zod/test/a.test.js',
  ];
  const modules = [...strays, ...shipped].map(path =>
    join('/dev/aulario', path),
  );

  expect(findStrayModules(modules, '/dev/aulario')).toEqual(strays);
});

describe('unlinked packages', () => {
  const native = ['android/build.gradle.kts', 'Camera.podspec'];
  const camera = install('@acme/camera', ...native);
  const linked = [{ root: camera.root, platforms: { android: {}, ios: null } }];

  test.each(['android', 'ios'] as const)(
    'native code unknown to %s is found',
    platform => {
      expect(
        findUnlinkedPackages([camera.module, camera.module], [], platform),
      ).toEqual([camera.root]);
    },
  );

  test('each platform is judged by its own link', () => {
    expect(findUnlinkedPackages([camera.module], linked, 'android')).toEqual(
      [],
    );
    expect(findUnlinkedPackages([camera.module], linked, 'ios')).toEqual([
      camera.root,
    ]);
  });

  test('a second copy of a linked package is found', () => {
    const copy = install('scanner/node_modules/@acme/camera', ...native);

    expect(findUnlinkedPackages([copy.module], linked, 'android')).toEqual([
      copy.root,
    ]);
  });

  test("React Native, plain JavaScript and the other platform's code need no link", () => {
    const modules = [
      install('react-native', 'React.podspec').module,
      install('zod').module,
      install('android-only', 'android/build.gradle').module,
      join(root, 'index.js'),
    ];

    expect(findUnlinkedPackages(modules, [], 'ios')).toEqual([]);
  });

  test('a scoped package named react-native is not React Native', () => {
    const notifee = install('@notifee/react-native', 'RNNotifee.podspec');

    expect(findUnlinkedPackages([notifee.module], [], 'ios')).toEqual([
      notifee.root,
    ]);
  });
});
