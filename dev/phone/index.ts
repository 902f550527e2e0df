import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from '../../App';
import { name } from '../../app.json';
import { discardLeftoverFiles, nativeDevice } from '../../src/device';
import { createInboxPushChannel } from '../push/inboxPushChannel';
import { findDevServerUrl } from './devServerUrl';

const props = {
  device: nativeDevice,
  serverUrl: findDevServerUrl(),
  pushChannel: createInboxPushChannel(nativeDevice.alerts),
};

AppRegistry.registerComponent(name, () => () => createElement(App, props));
void discardLeftoverFiles();
