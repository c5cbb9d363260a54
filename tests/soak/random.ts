import assert from 'node:assert/strict';
import {createRandom} from '../../dev/seed/createRandom';

export type RandomSource = ReturnType<typeof createRandomSource>;

/** Each `streamName` has its own sequence, so one consumer's draws do not shift another's. */
export function createRandomSource(seed: string, streamName: string) {
  const getRandom = createRandom(`${seed}:${streamName}`);

  /** `min` and `max` are inclusive. */
  function drawInteger(min: number, max: number): number {
    return min + Math.floor(getRandom() * (max - min + 1));
  }

  return {
    drawInteger,
    drawBoolean: (probability: number) => getRandom() < probability,
    drawItem<const Item>(items: readonly Item[]): Item {
      const item = items[drawInteger(0, items.length - 1)];
      assert(item !== undefined, 'Expected a non-empty items array');
      return item;
    },
  };
}
