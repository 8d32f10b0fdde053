import {ActivityIndicator, View} from 'react-native';
import strings from 'localization';
import {radius, space, themedStyles, useColors} from 'theme';
import {Button} from '../Button/Button';
import {Icon} from '../Icon/Icon';
import {Heading, Text} from '../Text/Text';

const useStyles = themedStyles(colors => ({
  placard: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.xl,
  },
  disc: {
    padding: space.lg,
    marginBottom: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
  text: {textAlign: 'center', maxWidth: 340},
  actions: {width: '100%', maxWidth: 300, marginTop: space.md, gap: space.sm},
}));

/** An empty or error state. Its children are the buttons that say what to do next. */
export const Placard = ({icon, title, text, children}) => {
  const styles = useStyles();
  return (
    <View style={styles.placard}>
      <View style={styles.disc}>
        <Icon name={icon} size={36} tone="accent" />
      </View>
      <Heading style={styles.text}>{title}</Heading>
      <Text tone="muted" style={styles.text}>
        {text}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
};

export const LoadFailed = ({onRetry, ...words}) => (
  <Placard icon="database-alert-outline" {...words}>
    <Button title={strings.common.retry} onPress={onRetry} />
  </Placard>
);

export const Waiting = ({text}) => {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.placard}>
      <ActivityIndicator aria-label={text} size="large" color={colors.accent} />
      <Text tone="muted">{text}</Text>
    </View>
  );
};
