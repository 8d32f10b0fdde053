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
      // A busy button says what is going on, and must stay readable.
      disabled && !props['aria-busy'] && styles.disabled,
    ]}
    {...props}
  />
);
