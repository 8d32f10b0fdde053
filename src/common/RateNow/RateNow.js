import {StyleSheet, View} from 'react-native';
import {useNow} from 'hooks/useNow';
import {useNumbers} from 'hooks/useNumbers';
import {useRateTexts} from 'hooks/useRateTexts';
import strings from 'localization';
import {space} from 'theme';
import {Icon} from '../Icon/Icon';
import {Caption, Money, Text} from '../Text/Text';

const text = strings.rates;

// Smaller than any published digit: the noise of dividing two rates.
const NO_CHANGE = 1e-9;

const styles = StyleSheet.create({
  rate: {flexShrink: 1},
  change: {flexDirection: 'row', alignItems: 'center', gap: space.xs},
});

const Change = ({percent, since}) => {
  const now = useNow();
  const texts = useRateTexts();
  if (Math.abs(percent) < NO_CHANGE) {
    return <Caption>{text.unchanged(since, now)}</Caption>;
  }
  const up = percent > 0;
  const tone = up ? 'positive' : 'danger';
  const change = text.change(texts.percent(percent), since, now);
  return (
    <View
      accessible
      role="img"
      aria-label={text.spokenChange(up, change)}
      style={styles.change}>
      <Icon name={up ? 'arrow-up' : 'arrow-down'} size={16} tone={tone} />
      <Caption tone={tone} style={styles.rate}>
        {change}
      </Caption>
    </View>
  );
};

/** A rate in large type, with its change since the previous published day. */
export const RateNow = ({rate, change}) => {
  const numbers = useNumbers();
  return rate === null ? (
    <Text tone="muted">{text.none}</Text>
  ) : (
    <View style={styles.rate}>
      <Money variant="rate">{numbers.rate(rate)}</Money>
      {change && <Change {...change} />}
    </View>
  );
};
