import {defineConfig} from 'vite';

// The libraries publish their browser implementations as .web files.
const extensions = ['.mjs', '.js', '.ts', '.tsx', '.json'].flatMap(
  extension => [`.web${extension}`, extension],
);

export default defineConfig({
  root: import.meta.dirname,
  // One directory per backend, because several previews can run at once.
  cacheDir: `../../build/vite-cache/${process.env.VITE_BACKEND_BASE_PORT}`,
  appType: 'mpa',
  define: {global: 'globalThis', __DEV__: 'true'},
  oxc: {jsx: {runtime: 'automatic'}},
  resolve: {alias: {'react-native': 'react-native-web'}, extensions},
  optimizeDeps: {
    // With a cache, Vite skips the import scan and reloads the page when it
    // meets a dependency that the cache lacks, such as a new icon.
    force: true,
    rolldownOptions: {resolve: {extensions}, moduleTypes: {'.js': 'jsx'}},
  },
});
