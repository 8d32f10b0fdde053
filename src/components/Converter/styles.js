import {radius, space, themedStyles} from 'theme';

export const useStyles = themedStyles(colors => ({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  result: {
    padding: space.lg,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
}));
