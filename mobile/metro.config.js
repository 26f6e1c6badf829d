const { availableParallelism } = require('node:os');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// Metro would use one core of two.
config.maxWorkers = availableParallelism();
// The preview's SQLite is WebAssembly.
config.resolver.assetExts.push('wasm');
// A module runs when it is first used, so the start pays only for the Dashboard.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
