import { fileURLToPath } from 'node:url';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

const sqlAsText: Plugin = {
  name: 'sql-as-text',
  transform: (code, id) =>
    id.endsWith('.sql') ? `export default ${JSON.stringify(code)};` : null,
};

/** Fetches the screens beside the small entry script, and not after it. */
const preloadScreens: Plugin = {
  name: 'preload-screens',
  transformIndexHtml: (_html, { bundle = {} }) =>
    Object.keys(bundle)
      .filter(file => /\/render-.*\.js$/.test(file))
      .map(file => ({
        tag: 'link',
        attrs: { rel: 'modulepreload', href: `/${file}` },
        injectTo: 'head',
      })),
};

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: here('web'),
  plugins: [sqlAsText, preloadScreens],
  define: { __DEV__: 'false', global: 'globalThis' },
  resolve: {
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      {
        find: './opsqlite-web-wasm-asset',
        replacement: here('web/wasmUrl.ts'),
      },
    ],
    extensions: [...extensions.map(each => `.web${each}`), ...extensions],
  },
  worker: { format: 'es' },
  build: {
    outDir: here('dist'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 1200,
    // Some React Native libraries publish JSX in .js files.
    rolldownOptions: {
      moduleTypes: { '.js': 'jsx' },
      checks: { moduleLevelDirective: false },
    },
  },
});
