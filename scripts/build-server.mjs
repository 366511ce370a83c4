// Bundles the server and the domain into dist/cli.js.
import {readFileSync} from 'node:fs';
import {build} from 'esbuild';

const {dependencies} = JSON.parse(readFileSync('package.json', 'utf8'));

await build({
  entryPoints: ['server/src/cli/main.ts'],
  outfile: 'dist/cli.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  banner: {js: '#!/usr/bin/env node'},
  // The package's only dependencies are the native modules, which cannot be bundled.
  external: [...Object.keys(dependencies), 'pg-native'],
  logLevel: 'warning',
});
