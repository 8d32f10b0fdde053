import {useMemo} from 'react';
import {useSelector} from 'react-redux';
import {crossRate} from 'engine/money/convert';
import {lastChange, pairSeries} from 'engine/rates/history';
import {pairStamp, rateTable} from 'engine/rates/snapshot';
import {selectRateHistory, selectSnapshot} from 'store/rates/selectors';

/** A pair's `rate` (null if missing), its `stamp`, its daily `points` and its last `change`. */
export const usePairRate = ({from, to}) => {
  const snapshot = useSelector(selectSnapshot);
  const history = useSelector(selectRateHistory);
  return useMemo(() => {
    const points = pairSeries(history, snapshot, {from, to});
    return {
      rate: crossRate(rateTable(snapshot), from, to),
      stamp: pairStamp(snapshot, {from, to}),
      points,
      change: lastChange(points),
    };
  }, [from, history, snapshot, to]);
};
