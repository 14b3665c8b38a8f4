const config = require('expo/metro-config').getDefaultConfig(__dirname);

// expo-sqlite loads SQLite as WebAssembly on the web.
config.resolver.assetExts.push('wasm');

module.exports = config;
