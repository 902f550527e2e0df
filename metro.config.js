const { existsSync } = require('node:fs');
const { join } = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const settingsFile = join(__dirname, '.env');
if (existsSync(settingsFile)) {
  process.loadEnvFile(settingsFile);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Babel writes the address into the code, and Metro caches what Babel wrote.
  cacheVersion: `server ${process.env.PUBLIC_URL}`,
});
