import {createHash} from 'node:crypto';

/** Returns a generator of numbers in [0, 1) whose sequence depends only on `seed`. */
export function createRandom(seed: string | number): () => number {
  let index = 0;
  return () =>
    createHash('sha256').update(`${seed}:${index++}`).digest().readUInt32BE() /
    2 ** 32;
}
