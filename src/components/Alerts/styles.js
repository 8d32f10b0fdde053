import {StyleSheet} from 'react-native';
import {radius, space, themedStyles} from 'theme';

const row = {flexDirection: 'row', alignItems: 'center'};
const spread = {...row, flexWrap: 'wrap', justifyContent: 'space-between'};

export const useStyles = themedStyles(colors => ({
  list: {flexGrow: 1, padding: space.lg, paddingTop: space.sm, gap: space.md},
  header: {gap: space.sm},
  note: {textAlign: 'center'},
  check: {...spread, justifyContent: 'flex-end'},
  checkStatus: {
    ...row,
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    gap: space.sm,
  },
  grow: {flex: 1},
  card: {
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  triggered: {borderColor: colors.accent},
  paused: {
    borderColor: colors.outline,
    borderStyle: 'dashed',
    backgroundColor: colors.ground,
  },
  body: {padding: 14, paddingBottom: space.md, gap: 2},
  spread: {...spread, columnGap: space.sm},
  actions: {
    ...spread,
    paddingLeft: space.xs,
    paddingRight: space.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
  },
  tools: row,
}));
