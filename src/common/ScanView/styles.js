import {StyleSheet} from 'react-native';
import {overlay, radius, space, themedStyles} from 'theme';

export const useStyles = themedStyles(colors => ({
  content: {flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.lg},
  header: {gap: space.md},
  picture: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: overlay.ground,
  },
  image: {position: 'absolute'},
  enlarge: {
    position: 'absolute',
    left: space.sm,
    top: space.sm,
    backgroundColor: overlay.glass,
  },
  section: {paddingTop: space.sm, paddingBottom: space.sm},
  entry: {
    minHeight: 56,
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  first: {borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card},
  last: {
    borderBottomWidth: 0,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
  item: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  names: {flexGrow: 1, flexShrink: 1, flexBasis: 130},
  amounts: {marginLeft: 'auto', alignItems: 'flex-end', maxWidth: '100%'},
  marks: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  mark: {alignSelf: 'center'},
  footnote: {paddingTop: space.md},
}));
