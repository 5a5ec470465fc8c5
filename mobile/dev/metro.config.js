const path = require('node:path');

const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// This root is not a workspace, so Expo does not find the repository's packages and the app's source by itself.
config.watchFolders = [path.resolve(__dirname, '..'), path.resolve(__dirname, '../../node_modules')];
// expo-sqlite runs as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
