import {createSelector} from '@reduxjs/toolkit';
import {usablePairs} from 'engine/alerts/limits';
import {pairStamp} from 'engine/rates/snapshot';
import {selectIsPremium} from '../premium/selectors';
import {selectSnapshot} from '../rates/selectors';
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

/** Of the pairs that have a rate, the one fetched longest ago. */
export const selectStalestPair = createSelector(
  [selectPairs, selectSnapshot],
  (pairs, snapshot) =>
    pairs
      .map(pair => ({pair, stamp: pairStamp(snapshot, pair)}))
      .filter(({stamp}) => stamp)
      .sort(
        (a, b) => Date.parse(a.stamp.fetchedAt) - Date.parse(b.stamp.fetchedAt),
      )[0]?.pair,
);
