import {View} from 'react-native';
import {radius, size, space, themedStyles} from 'theme';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.card,
    backgroundColor: colors.sunken,
  },
  segment: {
    flex: 1,
    minHeight: size.touch,
    padding: space.xs,
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: radius.card - 2,
  },
  chosen: {backgroundColor: colors.card, borderColor: colors.accent},
  title: {textAlign: 'center'},
}));

/** One choice among a few `options` of {value, title}. */
export const Segments = ({label, options, value, onChange, style}) => {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[styles.segment, chosen && styles.chosen]}>
            <Text
              variant="label"
              tone={chosen ? 'accent' : 'muted'}
              style={styles.title}>
              {option.title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};
