import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { offlinePlugin } from './web/offline-plugin.mts';

const here = (path: string) => fileURLToPath(new URL(path, import.meta.url));

const extensions = ['.tsx', '.ts', '.mjs', '.js'].flatMap(one => [`.web${one}`]);
extensions.push('.tsx', '.ts', '.mjs', '.js', '.json');
// Some React Native libraries ship JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: here('web'),
  plugins: [react(), offlinePlugin(here('web/service-worker.js'))],
  define: { __DEV__: JSON.stringify(mode !== 'production'), global: 'globalThis' },
  resolve: {
    extensions,
    dedupe: ['react', 'react-dom'],
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      { find: /^react-native-linear-gradient$/, replacement: here('web/LinearGradient.tsx') },
    ],
  },
  optimizeDeps: { rolldownOptions: { resolve: { extensions }, moduleTypes } },
  server: { proxy: { '/api': `http://127.0.0.1:${process.env.PORT ?? 3000}` } },
  build: {
    outDir: here('../../dist/web'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 2000,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes,
      // The server's own pages use the same fonts, so those keep their names.
      output: {
        assetFileNames: ({ names }) =>
          `assets/[name]${names[0]?.startsWith('Inter-') ? '' : '-[hash]'}[extname]`,
      },
    },
  },
}));
