import {createSelector} from '@reduxjs/toolkit';
import {usablePairs} from 'engine/alerts/limits';
import {selectIsPremium} from '../premium/selectors';
import {byOrder} from './slice';

export const selectPairsByAge = state => state.watchlist;

/** In display order. A pair beyond a lapsed plan's limit is `locked`: shown, but read-only. */
export const selectPairs = createSelector(
  [selectPairsByAge, selectIsPremium],
  (pairs, premium) => {
    const usable = new Set(usablePairs(pairs, premium));
    return pairs
      .map(pair => ({...pair, locked: !usable.has(pair)}))
      .sort(byOrder);
  },
);
