import {transformAsync} from '@babel/core';
import {defineConfig, transformWithOxc} from 'vite';
import aliases from '../../aliases.js';

const EXTENSIONS = ['.web.js', '.js', '.mjs', '.json'];
const MODULE_TYPES = {'.js': 'jsx'};
const APP_FILES = {include: /\.js$/, exclude: [/node_modules/, /^\0/]};
const WORKLET_LIBRARY_FILES =
  /node_modules\/react-native-(gesture-handler|keyboard-controller|reanimated|worklets)\/.*\.js$/;

const createWorkletPlugin = (name, filter) => ({
  name,
  enforce: 'pre',
  transform: {
    filter,
    handler: (code, id) =>
      transformAsync(code, {
        filename: id.split('?')[0],
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', {runtime: 'automatic'}],
          // The browser has no UI thread, so it needs no serialized functions.
          [
            'react-native-worklets/plugin',
            {disableSourceMaps: true, omitNativeOnlyData: true},
          ],
        ],
      }),
  },
});

const libraryWorkletPlugin = createWorkletPlugin('library-worklets', {
  id: WORKLET_LIBRARY_FILES,
  code: /worklet|useAnimatedStyle|useDerivedValue/,
});

const appWorkletPlugin = createWorkletPlugin('app-worklets', {
  id: APP_FILES,
  code: /react-native-(gesture-handler|reanimated)/,
});

const appJsxPlugin = {
  name: 'app-jsx',
  enforce: 'pre',
  transform: {
    filter: {id: APP_FILES},
    handler: (code, id) => transformWithOxc(code, id, {lang: 'jsx'}),
  },
};

const port = Number(process.env.PREVIEW_PORT ?? 5173);
const serverOptions = {host: '127.0.0.1', port, strictPort: true};

export default defineConfig({
  root: import.meta.dirname,
  clearScreen: false,
  plugins: [libraryWorkletPlugin, appWorkletPlugin, appJsxPlugin],
  define: {
    __DEV__: 'true',
    __API_URL__: JSON.stringify(
      `http://127.0.0.1:${process.env.API_PORT ?? 8000}`,
    ),
    global: 'globalThis',
    'process.env.JEST_WORKER_ID': 'undefined',
  },
  resolve: {
    extensions: EXTENSIONS,
    mainFields: ['browser', 'module', 'main'],
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      ...Object.entries(aliases).map(([find, replacement]) => ({
        find,
        replacement,
      })),
    ],
  },
  optimizeDeps: {
    include: ['react/jsx-runtime'],
    rolldownOptions: {
      resolve: {extensions: EXTENSIONS},
      moduleTypes: MODULE_TYPES,
      plugins: [libraryWorkletPlugin],
    },
  },
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {moduleTypes: MODULE_TYPES},
  },
  server: serverOptions,
  preview: serverOptions,
});
