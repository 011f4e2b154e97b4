import {join} from 'node:path';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const root = join(import.meta.dirname, 'preview');
const pages = ['index.html', 'phone.html'];

// Libraries ship their react-native-web implementation in .web files.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// Reanimated reads hook dependencies from the closure metadata that this Babel plugin generates.
const workletsPlugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: {include: /\.tsx?$/, exclude: /node_modules/},
      code: /react-native-reanimated|['"]worklet['"]/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        babelrc: false,
        configFile: false,
        sourceMaps: true,
        parserOpts: {plugins: ['typescript', 'jsx']},
        plugins: ['react-native-worklets/plugin'],
      }),
  },
};

export default defineConfig({
  root,
  // Servers that run at the same time need a port and a cache directory each.
  cacheDir: process.env.PREVIEW_CACHE_DIRECTORY,
  server: {host: '127.0.0.1', port: Number(process.env.PREVIEW_PORT ?? 5173)},
  plugins: [workletsPlugin],
  define: {__DEV__: 'true', global: 'globalThis', 'process.env': '{}'},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  oxc: {jsx: {runtime: 'automatic'}},
  optimizeDeps: {entries: pages, rolldownOptions: {resolve: {extensions}}},
  build: {
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: {
      input: pages.map(page => join(root, page)),
      // The libraries' "use client" directives have no meaning without a server renderer.
      checks: {moduleLevelDirective: false},
    },
  },
});
