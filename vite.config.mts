import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig, type Plugin } from 'vite';

const BROWSER_DIRECTORY = path.join(import.meta.dirname, 'dev/browser');
const CACHE_DIRECTORY = path.join(import.meta.dirname, '.cache');

// React Native libraries publish their browser code as .web.* files, and JSX in .js files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** Does what the worklets plugin in babel.config.js does for Metro. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    enforce: 'pre',
    transform: {
      filter: {
        id: { include: /\.tsx?$/, exclude: /node_modules/ },
        code: /react-native-(reanimated|gesture-handler|worklets)/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          sourceMaps: true,
          presets: ['@babel/preset-typescript'],
          plugins: ['react-native-worklets/plugin'],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

export default defineConfig(({ mode }) => ({
  root: BROWSER_DIRECTORY,
  appType: 'mpa',
  cacheDir: path.join(CACHE_DIRECTORY, 'vite'),
  logLevel: 'warn',
  clearScreen: false,
  plugins: [compileWorklets()],
  define: { global: 'globalThis', __DEV__: String(mode === 'development') },
  resolve: {
    alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
    extensions: EXTENSIONS,
  },
  oxc: { jsx: { runtime: 'automatic' } },
  optimizeDeps: {
    rolldownOptions: { resolve: { extensions: EXTENSIONS }, moduleTypes: MODULE_TYPES },
  },
  server: { warmup: { clientFiles: ['main.tsx'] } },
  build: {
    outDir: path.join(CACHE_DIRECTORY, 'browser'),
    emptyOutDir: true,
    // The build is served only to tests, whose failures need readable stack traces.
    minify: false,
    chunkSizeWarningLimit: Infinity,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index.html', 'phone.html'].map(page => path.join(BROWSER_DIRECTORY, page)),
      moduleTypes: MODULE_TYPES,
      checks: { moduleLevelDirective: false },
    },
  },
}));
