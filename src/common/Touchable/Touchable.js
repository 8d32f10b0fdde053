import {Pressable, StyleSheet} from 'react-native';

const styles = StyleSheet.create({
  pressed: {opacity: 0.6},
  disabled: {opacity: 0.4},
});

/** A button with no look of its own but the pressed and disabled ones. */
export const Touchable = ({style, disabled, label, ...props}) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={disabled}
    style={({pressed}) => [
      style,
      pressed && styles.pressed,
      disabled && styles.disabled,
    ]}
    {...props}
  />
);
