import { DeviceEventEmitter, NativeModules } from 'react-native';

// NetInfo's own JavaScript runs here, over a native half that answers as iOS.
NativeModules.RNCNetInfo = {
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};
const {
  connectivity,
}: typeof import('./connectivity') = require('./connectivity');

const fetch = jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error());
const networkBecomes = (isConnected: boolean | null) =>
  DeviceEventEmitter.emit('netInfo.networkStatusDidChange', { isConnected });

test('reports the state and its changes without calling any host', async () => {
  const listener = jest.fn();
  const unsubscribe = connectivity.subscribe(listener);
  await new Promise(resolve => setTimeout(resolve, 0));
  expect(listener).toHaveBeenLastCalledWith(true);

  networkBecomes(false);
  expect(listener).toHaveBeenLastCalledWith(false);
  networkBecomes(null);
  expect(listener).toHaveBeenLastCalledWith(true);

  unsubscribe();
  networkBecomes(false);
  expect(listener).toHaveBeenLastCalledWith(true);
  expect(fetch).not.toHaveBeenCalled();
});
