import { transformAsync } from '@babel/core';
import { defineConfig, type Rolldown } from 'vite';
import { rnw } from 'vite-plugin-rnw';
import { printPdfPlugin } from './printPdfPlugin.mts';

const WORKLETS_PLUGIN = 'react-native-worklets/plugin';

// Dependency pre-bundling skips Babel, and this package ships raw worklets.
const compileSortablesWorklets: Rolldown.Plugin = {
  name: 'compile-sortables-worklets',
  transform: {
    filter: { id: /react-native-sortables\/.*\.js$/ },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        plugins: ['@babel/plugin-syntax-jsx', WORKLETS_PLUGIN],
      });
      return result?.code;
    },
  },
};

export default defineConfig({
  root: import.meta.dirname,
  envPrefix: 'CHALKLINE_',
  plugins: [rnw({ babel: { plugins: [WORKLETS_PLUGIN] } }), printPdfPlugin()],
  optimizeDeps: {
    entries: ['index.html'],
    rolldownOptions: { plugins: [compileSortablesWorklets] },
  },
  build: { minify: false, reportCompressedSize: false, emptyOutDir: true },
});
