import { NativeModules } from 'react-native';
import { findDevServerUrl } from './devServerUrl';

test.each([
  ['http://10.0.2.2:8081/dev/phone/index.bundle', 'http://10.0.2.2:4000'],
  [
    'http://192.168.1.20:8081/index.bundle?dev=true',
    'http://192.168.1.20:4000',
  ],
  ['http://[::1]:8081/index.bundle', 'http://[::1]:4000'],
  ['file:///Aulario.app/main.jsbundle', 'http://localhost:4000'],
])('code loaded from %s talks to %s', (scriptURL, serverUrl) => {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({ scriptURL });

  expect(findDevServerUrl()).toBe(serverUrl);
});
