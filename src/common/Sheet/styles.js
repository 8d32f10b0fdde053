import {StyleSheet} from 'react-native';
import {radius, size, space, themedStyles} from 'theme';

export const useStyles = themedStyles(colors => ({
  frame: {flex: 1, justifyContent: 'flex-end'},
  scrim: {...StyleSheet.absoluteFill, backgroundColor: colors.scrim},
  sheet: {
    width: '100%',
    maxWidth: size.page,
    maxHeight: '92%',
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  tall: {height: '92%'},
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: space.sm,
    paddingLeft: space.lg,
  },
  title: {flex: 1},
  content: {padding: space.lg, paddingTop: 0, gap: space.md},
}));
