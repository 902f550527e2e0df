import { execFileSync } from 'node:child_process';
import { dirname, join } from 'node:path';
import { reactNativeRoot } from './reactNativeCli';

const COMPILERS: Record<string, string> = {
  'darwin arm64': 'osx-bin/hermesc',
  'darwin x64': 'osx-bin/hermesc',
  'linux x64': 'linux64-bin/hermesc',
  'win32 x64': 'win64-bin/hermesc.exe',
};

/** The compiler that React Native depends on, if it is built for this system. */
export function findHermesCompiler(): string | undefined {
  const compiler = COMPILERS[`${process.platform} ${process.arch}`];
  const entry = require.resolve('hermes-compiler', {
    paths: [reactNativeRoot],
  });
  return compiler && join(dirname(entry), 'hermesc', compiler);
}

/** Returns the bytecode's file, and throws on code that Hermes cannot run. */
export function compileToBytecode(compiler: string, bundle: string): string {
  const bytecode = `${bundle}.hbc`;
  execFileSync(
    compiler,
    ['-emit-binary', '-O', '-w', '-out', bytecode, bundle],
    { stdio: 'pipe' },
  );
  return bytecode;
}
