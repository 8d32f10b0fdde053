import {createSelector} from '@reduxjs/toolkit';

export const selectSnapshot = state => state.rates.snapshot;
export const selectRefreshing = state => state.rates.refreshing;

/** Units per euro by code, EUR included. Empty before the first fetch. */
export const selectRateTable = createSelector(selectSnapshot, snapshot =>
  snapshot ? {...snapshot.rates, EUR: 1} : {},
);

/** The day on which a pair's rate was published, or null when there is no rate. */
export const selectRateDate = (state, {from, to}) => {
  const rates = selectRateTable(state);
  return rates[from] && rates[to] ? selectSnapshot(state).date : null;
};
