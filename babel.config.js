const { version: runtimeVersion } = require('@babel/runtime/package.json');

const PRESET = 'module:@react-native/babel-preset';

module.exports = {
  presets: [PRESET],
  plugins: ['react-native-worklets/plugin'],
  env: {
    production: {
      // Without the version, Babel copies every helper newer than 7.0 into each module that uses it.
      presets: [[PRESET, { enableBabelRuntime: runtimeVersion }]],
    },
  },
};
