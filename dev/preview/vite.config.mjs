import { fileURLToPath } from 'node:url';

import { defineConfig, transformWithOxc } from 'vite';

import { API_URL, PREVIEW_PORT } from '../scripts/environment.mjs';

// Libraries ship their own browser files; this project has none.
const extensions = ['.web.js', '.web.tsx', '.web.ts', '.mjs', '.js', '.tsx', '.ts', '.json'];
// Without `jsnext:main`, which would load a second moment that lacks the imported locales.
const mainFields = ['browser', 'module'];
const moduleTypes = { '.js': 'jsx' };

const jsxInJavaScript = {
  name: 'jsx-in-javascript',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.js$/, exclude: /node_modules/ } },
    handler: (code, id) => transformWithOxc(code, id, { lang: 'jsx' }),
  },
};

const server = {
  host: '127.0.0.1',
  port: PREVIEW_PORT,
  strictPort: true,
  proxy: { '/api/': { target: API_URL, ws: true, rewrite: path => path.replace('/api', '') } },
};

export default defineConfig(({ command }) => ({
  root: fileURLToPath(new URL('.', import.meta.url)),
  plugins: [jsxInJavaScript],
  define: { global: 'globalThis', __DEV__: command === 'serve' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions, mainFields },
  optimizeDeps: {
    // The JSX transform adds this import after the dependency scan.
    include: ['react/jsx-runtime'],
    rolldownOptions: { resolve: { extensions }, moduleTypes },
  },
  build: {
    outDir: '../../build/preview',
    emptyOutDir: true,
    chunkSizeWarningLimit: 5000,
    rolldownOptions: { moduleTypes },
  },
  server,
  preview: server,
}));
