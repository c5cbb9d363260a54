// Deployment uploads only this directory, so the bundle inlines ../domain.
require('esbuild').buildSync({
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node24',
  sourcemap: true,
  logLevel: 'info',
});
