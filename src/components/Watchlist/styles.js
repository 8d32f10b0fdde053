import {StyleSheet} from 'react-native';
import {radius, size, space, themedStyles} from 'theme';

const row = {flexDirection: 'row', alignItems: 'center'};

export const useStyles = themedStyles(colors => ({
  add: {backgroundColor: colors.accent},
  views: {marginHorizontal: space.lg, marginBottom: space.xs},
  list: {flexGrow: 1, paddingHorizontal: space.lg},
  status: {paddingVertical: space.xs, gap: space.xs},
  spread: {...row, flexWrap: 'wrap', justifyContent: 'space-between'},
  card: {
    marginBottom: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  top: {
    ...row,
    paddingLeft: space.lg,
    paddingRight: space.xs,
    paddingTop: space.xs,
  },
  tags: {
    ...row,
    flexGrow: 1,
    flexShrink: 1,
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: space.xs,
    paddingVertical: space.xs,
  },
  centered: {alignSelf: 'center'},
  handle: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  figures: {
    ...row,
    minHeight: size.touch,
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  bottom: {
    ...row,
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    marginLeft: space.lg,
    paddingRight: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  halves: {flexDirection: 'row', flexWrap: 'wrap', gap: space.sm},
  half: {flexGrow: 1},
}));
