import { build } from 'esbuild';

import packageJson from '../package.json';

await build({
  entryPoints: ['src/main.ts'],
  outfile: 'dist/main.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  // The workspace packages are TypeScript source, so they are inlined.
  external: Object.keys(packageJson.dependencies).filter((name) => !name.startsWith('@tap-in/')),
  logLevel: 'info',
});
