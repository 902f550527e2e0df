import { createElement } from 'react';
import { AppRegistry } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { serverUrl } from './src/config/serverAddress';
import { discardLeftoverFiles, nativeDevice } from './src/device';

// Read at load, because Android can report a pressed alert with no screen open.
const props = { device: nativeDevice, serverUrl };

AppRegistry.registerComponent(name, () => () => createElement(App, props));
void discardLeftoverFiles();
