import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';
import {rnw} from 'vite-plugin-rnw';
import {viteStaticCopy} from 'vite-plugin-static-copy';
import alias from './aliases.js';
import {fromRoot} from './scripts/lib/files.mjs';

// Dragging does nothing unless the worklets plugin also runs over these libraries.
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /node_modules\/react-native-(reanimated|worklets|reorderable-list)\/.*\.js$/,
      code: /['"]worklet['"]|useAnimated|useDerivedValue|Gesture\./,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: ['react-native-worklets/plugin'],
      }).then(result => ({code: result.code, map: null})),
  },
};

// Cross-origin isolation lets the recogniser use threads.
const headers = {
  'Cross-Origin-Opener-Policy': 'same-origin',
  'Cross-Origin-Embedder-Policy': 'require-corp',
};

const checks = {bundlerTimings: false};

export default defineConfig({
  root: fromRoot('web'),
  base: './',
  publicDir: false,
  resolve: {alias},
  plugins: [
    rnw(),
    // rnw defines `global` as `window`, which the recogniser's worker lacks.
    {name: 'global', config: () => ({define: {global: 'globalThis'}})},
    worklets,
    viteStaticCopy({
      targets: [{src: ['../models', '../generated/packs'], dest: '.'}],
      silent: true,
    }),
  ],
  optimizeDeps: {
    include: ['onnxruntime-web/wasm', 'comlink'],
    rolldownOptions: {plugins: [worklets]},
  },
  worker: {format: 'es', rolldownOptions: {checks}},
  server: {headers},
  build: {
    outDir: fromRoot('dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {checks},
  },
});
