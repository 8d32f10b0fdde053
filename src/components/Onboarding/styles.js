import {radius, space, themedStyles} from 'theme';

export const useStyles = themedStyles(colors => ({
  welcome: {gap: space.sm, paddingTop: space.md, paddingBottom: space.sm},
  art: {
    marginBottom: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.tint,
  },
}));
