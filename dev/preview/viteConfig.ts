import { transformAsync } from '@babel/core';
import { resolve } from 'node:path';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT = resolve(__dirname, '../..');

// Libraries ship their own browser files; the app has none.
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
const libraryOptions = {
  moduleTypes: { '.js': 'jsx' as const },
  resolve: { extensions },
};

const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: { include: /\.tsx?$/, exclude: /node_modules/ },
      code: /react-native-(reanimated|gesture-handler)|'worklet'/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        configFile: false,
        retainLines: true,
        presets: ['@babel/preset-typescript'],
        plugins: ['react-native-worklets/plugin'],
      });
      return result?.code && { code: result.code, map: null };
    },
  },
};

export function viteConfig(
  mode: 'development' | 'production',
  apiUrl = '',
): InlineConfig {
  return {
    mode,
    configFile: false,
    root: __dirname,
    cacheDir: resolve(PROJECT, 'build/vite'),
    logLevel: 'error',
    plugins: [worklets],
    define: { global: 'globalThis', __DEV__: mode === 'development' },
    oxc: { jsx: { runtime: 'automatic' } },
    // The renderer is the only mapping. Stand-ins are handed to <App> in main.tsx.
    resolve: {
      extensions,
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    },
    optimizeDeps: { rolldownOptions: libraryOptions },
    build: {
      outDir: resolve(PROJECT, 'build/preview'),
      emptyOutDir: true,
      minify: false,
      rolldownOptions: libraryOptions,
    },
    server: {
      host: '127.0.0.1',
      proxy: {
        '/api/': { target: apiUrl, rewrite: path => path.slice('/api'.length) },
      },
    },
  };
}
