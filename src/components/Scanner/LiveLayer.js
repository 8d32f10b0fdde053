import {useMemo, useState} from 'react';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {OtherCurrency} from 'common/OtherCurrency/OtherCurrency';
import {PriceEditor} from 'common/PriceEditor/PriceEditor';
import {PriceOverlay} from 'common/PriceOverlay/PriceOverlay';
import {useTags} from 'common/PriceOverlay/useTags';
import {MissingRates} from 'common/RatesAge/MissingRates';
import {Caption} from 'common/Text/Text';
import {TranslationNotice} from 'common/Translation/TranslationNotice';
import {useTranslations} from 'hooks/useTranslations';
import strings from 'localization';
import {selectIsPremium} from 'store/premium/selectors';
import {selectSettings} from 'store/settings/selectors';
import {pairSideChosen} from 'store/settings/slice';
import {styles} from './styles';
import {useLiveItems} from './useLiveItems';
import {useLiveReading} from './useLiveReading';

const text = strings.scanner;

const NO_LINES = [];

const hintFor = (reading, hidden) => {
  if (!reading) {
    return text.starting;
  }
  return text.hint[reading.hint] ?? (hidden > 0 ? text.crowded(hidden) : null);
};

/** Chips and translations over the camera, and the notices that come from what it sees. */
export const LiveLayer = ({preview, running, view, bounds}) => {
  const dispatch = useDispatch();
  const {activePair: pair, translateOn} = useSelector(selectSettings);
  const premium = useSelector(selectIsPremium);
  const [editing, setEditing] = useState(null);
  const reading = useLiveReading(preview, running, {
    currency: pair.from,
    premium,
    labels: translateOn,
  });
  const {items, correct} = useLiveItems(reading?.chips, pair.to);
  const seen = reading?.lines ?? NO_LINES;
  const translations = useTranslations(
    seen.map(line => line.text),
    pair.from,
  );
  const lines = useMemo(
    () =>
      seen.map(line => ({
        ...line,
        translatedText: translations.byText.get(line.text),
      })),
    [seen, translations],
  );
  const {tags, hidden} = useTags({
    frame: reading,
    view,
    fit: 'cover',
    bounds,
    items,
    lines,
    to: pair.to,
  });
  const hint = hintFor(reading, hidden);

  // One tap settles a guess that has only one other reading.
  const onChipPress = item => {
    const amount = item.guess?.alternative ?? null;
    return amount === null ? setEditing(item) : correct(item, {amount});
  };

  return (
    <>
      <PriceOverlay tags={tags} onPress={onChipPress} />
      <View style={styles.stage}>
        {hint && (
          <View style={styles.hint}>
            <Caption aria-live="polite" style={styles.overlayText}>
              {hint}
            </Caption>
          </View>
        )}
        <TranslationNotice translations={translations} />
        <OtherCurrency
          code={reading?.pageCurrency}
          pair={pair}
          onSwitch={code => dispatch(pairSideChosen({side: 'from', code}))}
        />
        <MissingRates pair={pair} />
      </View>
      {editing && (
        <PriceEditor
          item={editing}
          onChange={change => correct(editing, change)}
          onClose={() => setEditing(null)}
        />
      )}
    </>
  );
};
