import {defineConfig} from 'vite';

const extensions = ['.tsx', '.ts', '.mjs', '.js', '.json'];

export default defineConfig({
  root: 'web',
  base: '/app/',
  define: {global: 'globalThis', __DEV__: 'false'},
  resolve: {
    alias: {'react-native': 'react-native-web'},
    extensions: [
      ...extensions.map(extension => `.web${extension}`),
      ...extensions,
    ],
  },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    rolldownOptions: {
      // react-native-calendars ships JSX in .js files.
      moduleTypes: {'.js': 'jsx'},
      onwarn(warning, warn) {
        // The libraries' "use client" lines mean nothing without a React server.
        if (warning.code !== 'MODULE_LEVEL_DIRECTIVE') {
          warn(warning);
        }
      },
    },
  },
});
