import {useState} from 'react';
import {useSelector} from 'react-redux';
import {isMet} from 'engine/alerts/check';
import {findPair} from 'engine/alerts/pairs';
import {findTwin, targetError} from 'engine/alerts/target';
import {useNumbers} from 'hooks/useNumbers';
import {usePairRate} from 'hooks/usePairRate';
import {selectAlertsWithPairs} from 'store/alerts/selectors';
import {newId} from 'store/newId';
import {selectRateTable} from 'store/rates/selectors';
import {selectActivePair} from 'store/settings/selectors';
import {selectPairs} from 'store/watchlist/selectors';

/** The alert being edited, starting from the one with `alertId` or a new one on `pair`. */
export const useDraft = ({alertId, pair: wantedPair} = {}) => {
  const numbers = useNumbers();
  const alerts = useSelector(selectAlertsWithPairs);
  const pairs = useSelector(selectPairs);
  const rates = useSelector(selectRateTable);
  const activePair = useSelector(selectActivePair);
  const [id] = useState(() => alertId ?? newId());
  const saved = alerts.find(alert => alert.id === id);
  const [fields, setFields] = useState(() => {
    const {from, to} =
      saved?.pair ??
      wantedPair ??
      pairs.find(pair => !pair.locked) ??
      activePair;
    return {
      pair: {from, to},
      direction: saved?.direction ?? 'above',
      typed: saved ? numbers.typed(saved.target) : '',
    };
  });

  const {pair, direction, typed} = fields;
  const pairRate = usePairRate(pair);
  const pairId = findPair(pairs, pair)?.id;
  const parsed = numbers.parse(typed);
  const numberError = parsed.error ?? targetError(parsed.value);
  const target = numberError ? null : parsed.value;
  const twin = findTwin(alerts, {id, pairId, direction, target});

  return {
    ...fields,
    ...pairRate,
    id,
    saved,
    target,
    error: numberError ?? (twin ? 'twin' : null),
    ambiguous: parsed.ambiguous,
    isFavorite: Boolean(pairId),
    met: Boolean(
      target && pairRate.rate && isMet({direction, target}, rates, pair),
    ),
    changed: saved
      ? saved.pairId !== pairId ||
        saved.direction !== direction ||
        saved.target !== target
      : typed !== '',
    // Takes any of pair, direction and typed, or a `target` to be typed in.
    update: ({target: value, ...changes}) =>
      setFields(before => ({
        ...before,
        ...changes,
        ...(value !== undefined && {typed: value ? numbers.typed(value) : ''}),
      })),
  };
};
