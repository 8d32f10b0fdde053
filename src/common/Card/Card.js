import {Children, Fragment} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, space, themedStyles} from 'theme';

const useStyles = themedStyles(colors => ({
  card: {backgroundColor: colors.card, borderRadius: radius.card},
  padded: {padding: space.lg, gap: space.md},
  divider: {
    height: StyleSheet.hairlineWidth,
    marginLeft: space.lg,
    backgroundColor: colors.line,
  },
}));

export const Card = ({style, ...props}) => {
  const styles = useStyles();
  return <View style={[styles.card, styles.padded, style]} {...props} />;
};

/** A card of rows with a rule between them. */
export const RowGroup = ({children, ...props}) => {
  const styles = useStyles();
  return (
    <View style={styles.card} {...props}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
};
