import {defineCallable} from '../core/callable';
import {findBikeByCode} from './findBikeByCode';

export const bikeFunctions = {
  findBikeByCode: defineCallable('findBikeByCode', findBikeByCode),
};
