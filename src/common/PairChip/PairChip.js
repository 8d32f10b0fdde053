import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import strings from 'localization';
import {ROUTE} from 'navigation/routes';
import {selectActivePair} from 'store/settings/selectors';
import {pairSwapped} from 'store/settings/slice';
import {overlay, radius, size, space, themedStyles, useColors} from 'theme';
import {IconButton} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const useStyles = themedStyles(colors => ({
  chip: {
    flexShrink: 1,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
  overCamera: {backgroundColor: overlay.glass},
  pair: {
    flexShrink: 1,
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
  },
  codes: {flexShrink: 1},
}));

/** The active pair: its name opens the picker, and its arrows swap it. */
export const PairChip = ({overCamera}) => {
  const styles = useStyles();
  const colors = useColors();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const pair = useSelector(selectActivePair);
  const color = overCamera ? overlay.text : colors.text;
  return (
    <View style={[styles.chip, overCamera && styles.overCamera]}>
      <Touchable
        label={strings.pairPicker.open(pair)}
        onPress={() => navigation.navigate(ROUTE.pairPicker)}
        style={styles.pair}>
        <Text variant="heading" style={[styles.codes, {color}]}>
          {strings.currency.pair(pair)}
        </Text>
        <Icon name="menu-down" color={color} />
      </Touchable>
      <IconButton
        icon="swap-horizontal"
        color={color}
        label={strings.pairPicker.swap}
        onPress={() => dispatch(pairSwapped())}
      />
    </View>
  );
};
