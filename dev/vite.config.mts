import {transformAsync} from '@babel/core';
import {defineConfig, type Plugin} from 'vite';
import {createPdfPlugin} from './server/pdfPlugin.mts';

const workletsPlugin: Plugin = {
  name: 'worklets',
  transform: {
    filter: {id: /\.tsx?$/, code: /worklet|react-native-reanimated/},
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        sourceMaps: true,
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result!.code!, map: result!.map};
    },
  },
};

// The `.web` extensions select the libraries' browser builds; the app has no such files.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
// react-native-animatable and react-native-picker-select publish JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

export default defineConfig(({mode}) => ({
  root: import.meta.dirname,
  cacheDir: '../.cache/vite',
  define: {__DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis'},
  plugins: [workletsPlugin, createPdfPlugin()],
  resolve: {alias: [{find: /^react-native$/, replacement: 'react-native-web'}], extensions},
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {rolldownOptions: {resolve: {extensions}, moduleTypes}},
  build: {
    outDir: '../.cache/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {moduleTypes},
  },
  server: {host: '127.0.0.1'},
}));
