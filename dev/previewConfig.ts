// The Vite configuration that renders the app in a browser through react-native-web.
import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import path from 'node:path';
import type { InlineConfig, Plugin } from 'vite';
import type { DevAddresses } from './addresses';

const SOURCE_EXTENSIONS = ['.tsx', '.ts', '.jsx', '.mjs', '.js'];
// `.web.*` selects the libraries' own browser builds; the app has no such files.
const EXTENSIONS = [
  ...SOURCE_EXTENSIONS.map(extension => `.web${extension}`),
  ...SOURCE_EXTENSIONS,
  '.json',
];

const WORKLET_LIBRARY_PATTERN =
  /node_modules\/(react-native-(gesture-handler|drawer-layout|keyboard-controller)|@gorhom\/bottom-sheet)\//;

/** Reanimated needs its Babel plugin in the browser too, to find each worklet's dependencies. */
function createWorkletsPlugin(): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: {
        id: /\.[jt]sx?$/,
        code: /react-native-reanimated|['"]worklet['"]/,
      },
      async handler(code, id) {
        if (id.includes('node_modules') && !WORKLET_LIBRARY_PATTERN.test(id)) {
          return null;
        }
        const result = await transformAsync(code, {
          filename: id,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          // The dependency scan passes the app's sources before their types are removed.
          parserOpts: { plugins: ['jsx', 'typescript'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}

/** op-sqlite's worker imports the WebAssembly file the way Metro does, expecting its URL. */
function createWasmUrlPlugin(): Plugin {
  return {
    name: 'wasm-url',
    enforce: 'pre',
    load: {
      filter: { id: /sqlite3\.wasm$/ },
      handler: id => `export { default } from ${JSON.stringify(`${id}?url`)};`,
    },
  };
}

export function createPreviewConfig(
  addresses: DevAddresses,
  mode: 'development' | 'production',
): InlineConfig {
  const define = {
    __DEV__: String(mode === 'development'),
    global: 'globalThis',
  };
  const rolldownOptions = { checks: { pluginTimings: false } };
  return {
    configFile: false,
    root: path.join(__dirname, 'preview'),
    mode,
    logLevel: 'warn',
    clearScreen: false,
    define: { ...define, DEV_ADDRESSES: JSON.stringify(addresses) },
    plugins: [react(), createWorkletsPlugin()],
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      exclude: ['@op-engineering/op-sqlite', '@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define },
        plugins: [createWorkletsPlugin()],
      },
    },
    worker: {
      format: 'es',
      plugins: () => [createWasmUrlPlugin()],
      rolldownOptions,
    },
    build: {
      chunkSizeWarningLimit: 4_000,
      reportCompressedSize: false,
      rolldownOptions,
    },
  };
}
