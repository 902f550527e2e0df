import * as Keychain from 'react-native-keychain';
import { keystore } from './keystore';

const mockKeychain = new Map<string, { password: string }>();
const mockStorage = new Map<string, string>();

jest.mock('./storage', () => ({
  storage: {
    getItem: async (key: string) => mockStorage.get(key) ?? null,
    setItem: async (key: string, value: string) => mockStorage.set(key, value),
    removeItem: async (key: string) => mockStorage.delete(key),
  },
}));
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device only' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no biometrics' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockKeychain.get(service) ?? false,
  ),
  setGenericPassword: jest.fn(async (_, password, { service }) =>
    mockKeychain.set(service, { password }),
  ),
  resetGenericPassword: jest.fn(async ({ service }) =>
    mockKeychain.delete(service),
  ),
}));

beforeEach(() => keystore.write('secret'));

test('the token is in the keychain, bound to this phone, and not in storage', async () => {
  expect(await keystore.read()).toBe('secret');
  expect(
    jest.mocked(Keychain.setGenericPassword).mock.lastCall?.[2],
  ).toMatchObject({
    accessible: 'this device only',
    storage: 'no biometrics',
  });
  expect(JSON.stringify([...mockStorage])).not.toContain('secret');
});

test('clearing removes the token', async () => {
  await keystore.clear();

  expect(mockKeychain.size).toBe(0);
  expect(await keystore.read()).toBeNull();
});

test('a token that outlived an uninstall is erased, not used', async () => {
  mockStorage.clear();

  expect(await keystore.read()).toBeNull();
  expect(mockKeychain.size).toBe(0);
});

test('a sign-out holds even if the keychain fails to erase', async () => {
  jest
    .mocked(Keychain.resetGenericPassword)
    .mockRejectedValueOnce(new Error('locked'));

  await expect(keystore.clear()).rejects.toThrow('locked');
  expect(await keystore.read()).toBeNull();
});

test('a token that cannot be decrypted counts as none', async () => {
  jest
    .mocked(Keychain.getGenericPassword)
    .mockRejectedValueOnce(new Error('Decryption failed'));

  expect(await keystore.read()).toBeNull();
});
