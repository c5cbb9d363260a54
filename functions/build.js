const esbuild = require('esbuild');

// Deployment uploads only this directory, so the bundle inlines ../domain.
const options = {
  entryPoints: ['src/index.ts'],
  outfile: 'lib/index.js',
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  sourcemap: true,
  logLevel: 'info',
};

if (process.argv.includes('--watch')) {
  esbuild.context(options).then(context => context.watch());
} else {
  esbuild.buildSync(options);
}
