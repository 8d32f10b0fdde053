import {radius, size, space, themedStyles} from 'theme';

const row = {flexDirection: 'row', alignItems: 'center'};

export const useStyles = themedStyles(colors => ({
  pairHeader: {marginTop: -space.md},
  spread: {...row, flexWrap: 'wrap', justifyContent: 'space-between'},
  pair: {...row, minHeight: size.touch},
  quick: {flexDirection: 'row', flexWrap: 'wrap', gap: space.xs},
  steps: {flexGrow: 1, flexDirection: 'row', gap: space.xs},
  step: {
    flexGrow: 1,
    minWidth: size.touch,
    minHeight: size.touch,
    paddingHorizontal: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.sm,
    backgroundColor: colors.tint,
  },
  chosenStep: {backgroundColor: colors.accent},
}));
