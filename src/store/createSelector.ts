import { createSelectorCreator, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';

/**
 * By default each selector also keys a WeakMap by the root state. That adds an entry per selector
 * for every action, and the maps keep their capacity after the states are collected.
 */
export const createSelector = createSelectorCreator({
  memoize: weakMapMemoize,
  argsMemoize: lruMemoize,
});
