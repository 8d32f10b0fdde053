import {ActivityIndicator} from 'react-native';
import {useColors} from 'theme';
import {Icon} from '../Icon/Icon';
import {Text} from '../Text/Text';
import {Touchable} from '../Touchable/Touchable';
import {useStyles} from './styles';

const TONES = {
  primary: 'onAccent',
  secondary: 'accent',
  plain: 'accent',
  danger: 'danger',
};

export const Button = ({
  title,
  icon,
  kind = 'primary',
  busy,
  disabled,
  style,
  ...props
}) => {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[kind];
  return (
    <Touchable
      aria-busy={busy}
      disabled={busy || disabled}
      style={[styles.button, styles[kind], style]}
      {...props}>
      {busy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {!busy && icon && <Icon name={icon} size={20} tone={tone} />}
      <Text variant="label" tone={tone} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

export const IconButton = ({icon, tone, color, style, ...props}) => {
  const styles = useStyles();
  return (
    <Touchable style={[styles.iconButton, style]} {...props}>
      <Icon name={icon} size={24} tone={tone} color={color} />
    </Touchable>
  );
};
