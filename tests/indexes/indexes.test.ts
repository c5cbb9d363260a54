// The emulator runs any query without an index, so these tests are the only check.
import {readdirSync, readFileSync} from 'node:fs';
import {isQueryIndexed} from './indexCoverage';
import {QUERIES_BY_FILE} from './queries';

function listSourceFiles(directory: string): string[] {
  return readdirSync(directory, {recursive: true, encoding: 'utf8'})
    .filter(path => /(?<!\.test)\.tsx?$/.test(path))
    .map(path => `${directory}/${path}`);
}

function readClauses(path: string): Set<string> {
  const source = readFileSync(path, 'utf8');
  const filters = [...source.matchAll(/where\(\s*'([\w.]+)',\s*'([^']+)'/g)];
  const orders = [...source.matchAll(/orderBy\('([\w.]+)'(?:, '(\w+)')?/g)];
  const pagedListOrders = [...source.matchAll(/orderField: '(\w+)'/g)];
  return new Set([
    ...filters.map(([, field, operator]) => `${field} ${operator}`),
    ...orders.map(([, field, direction = 'asc']) => `${field} ${direction}`),
    ...pagedListOrders.map(([, field]) => `${field} desc`),
  ]);
}

it('lists exactly the query clauses that each source file contains', () => {
  const sourceClauses = ['src', 'functions/src']
    .flatMap(listSourceFiles)
    .map(path => [path, readClauses(path)] as const)
    .filter(([, clauses]) => clauses.size > 0);

  const listedClauses = Object.entries(QUERIES_BY_FILE).map(
    ([path, queries]) => [
      path,
      new Set(queries.flatMap(([, ...clauses]) => clauses)),
    ],
  );

  expect(Object.fromEntries(listedClauses)).toEqual(
    Object.fromEntries(sourceClauses),
  );
});

it('has an index for every listed query', () => {
  const queries = Object.values(QUERIES_BY_FILE).flat();

  expect(queries.filter(query => !isQueryIndexed(query))).toEqual([]);
});

it.each([
  ['a composite index', ['rides', 'userId ==', 'endedAt desc']],
  ['the opposite direction', ['rides', 'userId ==', 'createdAt asc']],
  ['a collection-group index', ['group:bikes', 'bleId ==']],
  ['an exempt field', ['photos', 'jpeg ==']],
])('detects a query that needs %s', (_description, query) => {
  expect(isQueryIndexed(query)).toBe(false);
});
