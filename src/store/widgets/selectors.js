import {crossRate} from 'engine/money/convert';
import {selectRateDate, selectRateTable} from '../rates/selectors';
import {selectPairs} from '../watchlist/selectors';

/** The pairs in display order, each with its rate and that rate's day, or null for both. */
export const selectQuotes = state =>
  selectPairs(state).map(({from, to}) => ({
    from,
    to,
    rate: crossRate(selectRateTable(state), from, to),
    date: selectRateDate(state, {from, to}),
  }));
