module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the React Native preset leaves alone.
    '@babel/plugin-transform-export-namespace-from',
    './babel.serverAddress.js',
    'react-native-worklets/plugin',
  ],
};
