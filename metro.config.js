const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');
const babelConfig = require('./babel.config');

// Metro would otherwise watch the output of tests and tools.
const OUTPUT_DIRECTORIES = ['.cache', 'screenshots', 'test-results'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Metro's cache key does not cover the Babel configuration.
  cacheVersion: JSON.stringify(babelConfig),
  resolver: {
    blockList: OUTPUT_DIRECTORIES.map(createDirectoryPattern),
    // Without `module`, @hookform/resolvers adds a second, CommonJS copy of react-hook-form.
    resolverMainFields: ['react-native', 'browser', 'module', 'main'],
  },
});
