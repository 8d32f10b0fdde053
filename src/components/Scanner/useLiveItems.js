import {useEffect, useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {corrected} from 'engine/scan/corrections';
import {withConversions} from 'engine/scan/pricedItems';
import {selectRateTable} from 'store/rates/selectors';

// A correction belongs to one reading of one tag, never to what replaces it.
const readingOf = chip => `${chip.id} ${chip.amount} ${chip.currency}`;

/** Live chips with their conversions and the user's corrections. */
export const useLiveItems = (chips, to) => {
  const rates = useSelector(selectRateTable);
  const [corrections, setCorrections] = useState({});
  // Chips are numbered afresh each time the camera starts.
  const stopped = !chips;
  useEffect(() => setCorrections({}), [stopped]);
  const items = useMemo(() => {
    const shown = (chips ?? []).map(chip => {
      const reading = readingOf(chip);
      return {
        ...chip,
        reading,
        ...(corrections[reading] && corrected(chip, corrections[reading])),
      };
    });
    return withConversions(
      shown.filter(item => !item.removed),
      rates,
      to,
    );
  }, [chips, corrections, rates, to]);
  const correct = (item, change) =>
    setCorrections({...corrections, [item.reading]: change});
  return {items, correct};
};
