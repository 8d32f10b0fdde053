import {StyleSheet, Switch, View} from 'react-native';
import {space, useColors} from 'theme';
import {Icon} from '../Icon/Icon';
import {Caption, Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  texts: {flex: 1},
});

/** A list row. With `onPress` it is a button that ends in a chevron, unless `end` is given. */
export const Row = ({icon, start, title, detail, end, ...props}) => {
  const Frame = props.onPress ? Touchable : View;
  const chevron = props.onPress && <Icon name="chevron-right" tone="muted" />;
  return (
    <Frame style={styles.row} {...props}>
      {icon ? <Icon name={icon} tone="accent" /> : start}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {detail ? <Caption>{detail}</Caption> : null}
      </View>
      {end ?? chevron}
    </Frame>
  );
};

export const SwitchRow = ({value, onChange, ...props}) => {
  const colors = useColors();
  return (
    <Row
      {...props}
      end={
        <Switch
          // A phone's Switch ignores aria-label.
          accessibilityLabel={props.title}
          value={value}
          onValueChange={onChange}
          trackColor={{false: colors.outline, true: colors.accent}}
          thumbColor={colors.card}
          activeThumbColor={colors.card}
        />
      }
    />
  );
};
