import {findBundleViolations} from './bundleRules';

it('accepts a bundle of exactly 6,000,000 bytes', () => {
  expect(
    findBundleViolations({
      byteCount: 6_000_000,
      sourcePaths: ['src/App.tsx', 'node_modules/library/dev/index.js'],
    }),
  ).toEqual([]);
});

it('rejects a larger bundle', () => {
  expect(
    findBundleViolations({byteCount: 6_000_001, sourcePaths: ['src/App.tsx']}),
  ).toEqual(['has 6000001 bytes; the limit is 6000000']);
});

it.each(['dev/fakes/fakeClock.ts', 'tests/support/builders.ts'])(
  'rejects a bundle that contains %s',
  path => {
    expect(
      findBundleViolations({byteCount: 1, sourcePaths: ['src/App.tsx', path]}),
    ).toEqual([`contains ${path}`]);
  },
);

it('rejects source paths that are not relative to the repository root', () => {
  expect(
    findBundleViolations({byteCount: 1, sourcePaths: ['../app/src/App.tsx']}),
  ).toEqual(['does not contain src/App.tsx']);
});
