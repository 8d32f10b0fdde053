import {StyleSheet, View} from 'react-native';
import {radius, space, useColors} from 'theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';

export const TINT_OF_TONE = {
  accent: 'tint',
  muted: 'sunken',
  positive: 'positiveTint',
  warning: 'warningTint',
  danger: 'dangerTint',
};

const styles = StyleSheet.create({
  pill: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radius.card,
  },
  text: {flexShrink: 1},
});

export const Pill = ({text, icon, tone = 'muted', style, ...props}) => {
  const backgroundColor = useColors()[TINT_OF_TONE[tone]];
  return (
    <View style={[styles.pill, {backgroundColor}, style]} {...props}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="tag" tone={tone} style={styles.text}>
        {text}
      </Text>
    </View>
  );
};
