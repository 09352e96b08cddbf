const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const path = require('node:path');

// Metro would otherwise watch the output of tests and tools.
const OUTPUT_DIRECTORIES = ['.cache', 'screenshots', 'test-results'];

function createDirectoryPattern(name) {
  const directory = path.join(__dirname, name, path.sep);
  return new RegExp(`^${directory.replace(/[^\w/]/g, '\\$&')}`);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  resolver: { blockList: OUTPUT_DIRECTORIES.map(createDirectoryPattern) },
});
