import { transformFileSync } from '@babel/core';
import { join } from 'node:path';
import { projectRoot } from './reactNativeCli';

function compileWith(address: string | undefined) {
  jest.replaceProperty(process, 'env', { ...process.env, PUBLIC_URL: address });
  return transformFileSync(join(projectRoot, 'src/config/serverAddress.ts'), {
    cwd: projectRoot,
  })?.code;
}

afterEach(() => jest.restoreAllMocks());

test.each([
  ['https://aulario.example/', '"https://aulario.example"'],
  ['https://uni.example:8443/api', '"https://uni.example:8443/api"'],
])('%s is written into the app as %s', (address, literal) => {
  expect(compileWith(address)).toContain(literal);
});

test.each([
  undefined,
  '',
  'http://aulario.example',
  'aulario.example',
  'https://',
  'https://user:secret@aulario.example',
  'https://aulario.example?a=1',
])('a release cannot be built with %p', address => {
  expect(() => compileWith(address)).toThrow('https address in PUBLIC_URL');
});
