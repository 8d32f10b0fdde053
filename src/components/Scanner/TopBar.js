import {memo} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';
import {PairChip} from 'common/PairChip/PairChip';
import {Pill} from 'common/Pill/Pill';
import {RatesAge} from 'common/RatesAge/RatesAge';
import {TranslateToggle} from 'common/Translation/TranslateToggle';
import {useNow} from 'hooks/useNow';
import strings from 'localization';
import {selectIsPremium} from 'store/premium/selectors';
import {selectActivePair} from 'store/settings/selectors';
import {selectScansLeft} from 'store/usage/slice';
import {styles} from './styles';

const ScansLeft = () => {
  const now = useNow();
  const left = useSelector(state => selectScansLeft(state, now));
  return (
    <Pill
      icon="camera-outline"
      tone={left > 0 ? 'muted' : 'warning'}
      text={strings.scanner.scansLeft(left)}
      style={styles.counter}
    />
  );
};

export const TopBar = memo(({overCamera}) => {
  const pair = useSelector(selectActivePair);
  const premium = useSelector(selectIsPremium);
  return (
    <View style={styles.topBar}>
      <View style={styles.bar}>
        <PairChip overCamera={overCamera} />
        <TranslateToggle overCamera={overCamera} />
      </View>
      <View style={[styles.bar, styles.wrapping]}>
        <RatesAge pair={pair} />
        {!premium && <ScansLeft />}
      </View>
    </View>
  );
});
