import {StyleSheet, View} from 'react-native';
import {radius, size, space, useColors} from 'theme';
import {Icon} from '../Icon/Icon';
import {TINT_OF_TONE} from '../Pill/Pill';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.card,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 160,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 10,
  },
  text: {flex: 1},
  action: {
    minHeight: size.touch,
    minWidth: size.touch,
    justifyContent: 'center',
  },
  actionText: {textDecorationLine: 'underline'},
});

/** A lasting condition, with the way to fix it as `action` and `onAction`. */
export const Banner = ({
  text,
  icon = 'information-outline',
  tone = 'warning',
  action,
  onAction,
  style,
}) => {
  const backgroundColor = useColors()[TINT_OF_TONE[tone]];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.banner, {backgroundColor}, style]}>
      <View style={styles.message}>
        <Icon name={icon} size={20} tone={tone} />
        <Text variant="caption" tone={tone} style={styles.text}>
          {text}
        </Text>
      </View>
      {action && (
        <Touchable onPress={onAction} style={styles.action}>
          <Text variant="label" tone={tone} style={styles.actionText}>
            {action}
          </Text>
        </Touchable>
      )}
    </View>
  );
};
