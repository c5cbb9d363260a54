import {type CallableName, callables} from '../../../domain/callables';
import {
  buildValidRequests,
  CALLABLE_NAMES,
} from '../../support/builders/validRequests';

const requests = buildValidRequests();
const OVERSIZED_TEXT = 'A'.repeat(2_000_000);

interface Variant {
  path: string;
  value: unknown;
}

/** Copies of `value` in which one node, at any depth, has one of its replacements. */
function createVariants(
  {path, value}: Variant,
  getReplacements: (node: unknown) => unknown[],
): Variant[] {
  const parent = typeof value === 'object' && value !== null ? value : {};
  return [
    ...getReplacements(value).map(replacement => ({path, value: replacement})),
    ...Object.entries(parent).flatMap(([key, child]) =>
      createVariants(
        {path: `${path}.${key}`, value: child},
        getReplacements,
      ).map(variant => ({
        path: variant.path,
        value: Object.assign(Array.isArray(parent) ? [] : {}, parent, {
          [key]: variant.value,
        }),
      })),
    ),
  ];
}

function findAcceptedPaths(
  name: CallableName,
  getReplacements: (node: unknown) => unknown[],
): string[] {
  return createVariants({path: name, value: requests[name]}, getReplacements)
    .filter(({value}) => callables[name].input.safeParse(value).success)
    .map(({path}) => path);
}

function getWrongTypeValues(node: unknown): unknown[] {
  return ['1', 1, true, [], {}].filter(
    value =>
      typeof value !== typeof node ||
      Array.isArray(value) !== Array.isArray(node),
  );
}

function getOversizedValues(node: unknown): unknown[] {
  return Array.isArray(node)
    ? [Array(1000).fill(node[0])]
    : [OVERSIZED_TEXT, 1e21, -1e21];
}

describe.each(CALLABLE_NAMES)('%s', name => {
  it('has a request in buildValidRequests', () => {
    expect(
      callables[name].input.safeParse(requests[name]).error,
    ).toBeUndefined();
  });

  it('refuses a wrong type in each field', () => {
    expect(findAcceptedPaths(name, getWrongTypeValues)).toEqual([]);
  });

  it('refuses an oversized value in each field', () => {
    expect(findAcceptedPaths(name, getOversizedValues)).toEqual([]);
  });
});
