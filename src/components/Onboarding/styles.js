import {space, themedStyles} from 'theme';

export const useStyles = themedStyles(() => ({
  welcome: {gap: space.sm, paddingTop: space.lg, paddingBottom: space.sm},
}));
