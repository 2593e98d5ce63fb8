const path = require('node:path');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// App.tsx, src and node_modules are outside this Expo project's root.
config.watchFolders = [path.resolve(__dirname, '..')];

module.exports = config;
