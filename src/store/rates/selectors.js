import {createSelector} from '@reduxjs/toolkit';
import {pairStamp, rateTable} from 'engine/rates/snapshot';

export const selectSnapshot = state => state.rates.snapshot;
export const selectRateHistory = state => state.rates.history;
export const selectRefreshing = state => state.rates.refreshing;

/** {at, outcome} of the last refresh, failed ones too, or null before the first. */
export const selectLastRefresh = state => state.rates.lastRefresh;

/** When rates were last fetched successfully, or null. */
export const selectFetchedAt = state =>
  selectSnapshot(state)?.fetchedAt ?? null;

/** Units per euro by code, EUR included. Empty before the first fetch. */
export const selectRateTable = createSelector(selectSnapshot, rateTable);

/** The day on which a pair's rate was published, or null when there is no rate. */
export const selectRateDate = (state, pair) =>
  pairStamp(selectSnapshot(state), pair)?.date ?? null;
