import {View} from 'react-native';
import {currencyInfo} from 'engine/money/currencies';
import {radius, themedStyles} from 'theme';
import {Text} from '../Text/Text';

const useStyles = themedStyles(colors => ({
  mark: {
    minWidth: 44,
    minHeight: 36,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
}));

/** A currency's own sign on a small tile. */
export const CurrencyMark = ({code}) => {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.mark}>
      <Text variant="chip" tone="accent">
        {currencyInfo(code).localSymbol}
      </Text>
    </View>
  );
};
