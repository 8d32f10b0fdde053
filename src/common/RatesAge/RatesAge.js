import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {ageOf, isStale} from 'engine/rates/age';
import {pairStamp} from 'engine/rates/snapshot';
import {useNow} from 'hooks/useNow';
import strings from 'localization';
import {selectSnapshot} from 'store/rates/selectors';
import {radius, size, space, useColors} from 'theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {RatesSheet} from './RatesSheet';

const text = strings.rates;

const styles = StyleSheet.create({
  touch: {minHeight: size.touch, maxWidth: '100%', justifyContent: 'center'},
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: radius.pill,
  },
  text: {flexShrink: 1},
});

/** The age of a pair's rates, which opens their date and source. Nothing while it has none. */
export const RatesAge = ({pair}) => {
  const colors = useColors();
  const now = useNow();
  const [open, setOpen] = useState(false);
  const snapshot = useSelector(selectSnapshot);
  const stamp = pairStamp(snapshot, pair);
  if (!stamp) {
    return null;
  }
  const age = ageOf(stamp.fetchedAt, now);
  const stale = isStale(age);
  const badge = snapshot.source === 'sample' ? text.sample : text.age(age);
  const [color, backgroundColor] = stale
    ? [colors.warning, colors.warningTint]
    : [colors.muted, colors.sunken];
  return (
    <>
      <Touchable
        label={text.details(badge)}
        onPress={() => setOpen(true)}
        style={styles.touch}>
        <View
          testID={stale ? 'rates-stale' : 'rates-fresh'}
          style={[styles.badge, {backgroundColor}]}>
          <Icon
            name={stale ? 'clock-alert-outline' : 'clock-outline'}
            size={14}
            color={color}
          />
          <Text variant="tag" style={[styles.text, {color}]}>
            {badge}
          </Text>
        </View>
      </Touchable>
      {open && <RatesSheet stamp={stamp} onClose={() => setOpen(false)} />}
    </>
  );
};
