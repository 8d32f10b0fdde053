import {radius, space, themedStyles} from 'theme';

export const useStyles = themedStyles(colors => ({
  list: {flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.sm},
  row: {
    minHeight: 84,
    marginBottom: space.sm,
    paddingRight: space.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  open: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
    paddingRight: 0,
  },
  thumbnail: {
    width: 64,
    height: 64,
    overflow: 'hidden',
    borderRadius: radius.sm,
    backgroundColor: colors.sunken,
  },
  texts: {flex: 1},
  unreadable: {flex: 1, padding: space.lg},
}));
