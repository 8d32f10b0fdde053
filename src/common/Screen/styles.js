import {size, space, themedStyles} from 'theme';

export const useStyles = themedStyles(colors => ({
  screen: {flex: 1, backgroundColor: colors.ground},
  page: {flex: 1, width: '100%', maxWidth: size.page, alignSelf: 'center'},
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.lg,
  },
  back: {marginLeft: -space.md},
  title: {flex: 1},
  content: {
    flexGrow: 1,
    padding: space.lg,
    paddingTop: space.xs,
    gap: space.md,
  },
  footer: {
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    gap: space.sm,
  },
}));
