import {fileURLToPath} from 'node:url';
import react from '@vitejs/plugin-react';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import {usedIconsOnly} from '../../scripts/lib/used-icons-plugin.js';

const here = (file: string): string =>
  fileURLToPath(new URL(file, import.meta.url));

const extensions = ['.tsx', '.ts', '.mjs', '.js'];
const webTwinsFirst = [
  ...extensions.map(e => `.web${e}`),
  ...extensions,
  '.jsx',
  '.json',
];
// Some React Native libraries ship JSX in .js files.
const moduleTypes = {'.js': 'jsx'} as const;

// A new version waits for the user's tap, so that it never reloads a form.
const installable = VitePWA({
  registerType: 'prompt',
  injectRegister: false,
  manifest: {
    name: 'Erp Orders',
    short_name: 'Erp Orders',
    description: 'Orders, stock and invoices for small businesses',
    display: 'standalone',
    theme_color: '#ffffff',
    background_color: '#F8F9FA',
    icons: [192, 512].map(size => ({
      src: `/icon-${size}.png`,
      sizes: `${size}x${size}`,
      type: 'image/png',
    })),
  },
  workbox: {
    globPatterns: ['**/*.{html,js,mjs,css,wasm,ttf,woff2,svg}'],
    maximumFileSizeToCacheInBytes: 10 * 1024 * 1024,
    navigateFallbackDenylist: [/^\/api(\/|$)/],
    clientsClaim: true,
    importScripts: ['take-over.js'],
  },
});

export default defineConfig(({mode}) => ({
  root: here('web'),
  plugins: [react(), usedIconsOnly(), installable],
  define: {
    __DEV__: String(mode !== 'production'),
    global: 'globalThis',
    'process.env': '{}',
  },
  resolve: {
    extensions: webTwinsFirst,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^expo-font$/, replacement: here('web/shims/empty.ts')},
      // Paper's fallbacks, which it never reaches, would each bring a second icon set.
      {
        find: /^(@expo\/vector-icons|react-native-vector-icons)\/.*/,
        replacement: here('web/shims/empty.ts'),
      },
      {
        find: /^(react-native|expo)-linear-gradient$/,
        replacement: here('web/shims/LinearGradient.tsx'),
      },
    ],
  },
  optimizeDeps: {
    exclude: ['@sqlite.org/sqlite-wasm'],
    rolldownOptions: {moduleTypes, resolve: {extensions: webTwinsFirst}},
  },
  worker: {format: 'es', rolldownOptions: {checks: {bundlerTimings: false}}},
  build: {
    outDir: here('../../dist/web'),
    emptyOutDir: true,
    reportCompressedSize: false,
    chunkSizeWarningLimit: 2500,
    rolldownOptions: {
      moduleTypes,
      checks: {bundlerTimings: false},
      onLog(level, log, print) {
        // Reanimated's 'worklet' directive means nothing in a browser.
        if (log.code !== 'MODULE_LEVEL_DIRECTIVE') print(level, log);
      },
    },
  },
  server: {
    proxy: {
      '/api': {
        target: `http://127.0.0.1:${process.env.PORT ?? 3000}`,
        ws: true,
      },
    },
  },
}));
