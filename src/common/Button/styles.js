import {radius, size, space, themedStyles} from 'theme';

export const useStyles = themedStyles(colors => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
  },
  primary: {backgroundColor: colors.accent},
  secondary: {backgroundColor: colors.tint},
  danger: {backgroundColor: colors.dangerTint},
  plain: {paddingHorizontal: space.sm},
  title: {flexShrink: 1, textAlign: 'center'},
  iconButton: {
    width: size.touch,
    height: size.touch,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
