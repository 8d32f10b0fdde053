import {useState} from 'react';
import {TextInput, View} from 'react-native';
import {radius, size, space, themedStyles, typography, useColors} from 'theme';
import {Caption} from '../Text/Text';

const useStyles = themedStyles(colors => ({
  field: {gap: space.xs},
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  focused: {borderColor: colors.accent},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: size.button,
    paddingVertical: space.xs,
    color: colors.text,
    // The box shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));

/** A labelled input with its hint or error beneath. `start` and `end` sit inside the box. */
export const Field = ({label, error, hint, large, start, end, ...props}) => {
  const styles = useStyles();
  const colors = useColors();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Caption>{label}</Caption>
      <View
        style={[
          styles.box,
          focused && styles.focused,
          error && styles.invalid,
        ]}>
        {start}
        <TextInput
          aria-label={label}
          autoCorrect={false}
          // The iOS number pad has no key that closes it unless one is named.
          enterKeyHint="done"
          placeholderTextColor={colors.muted}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={[
            styles.input,
            large ? typography.inputLarge : typography.input,
          ]}
          {...props}
        />
        {end}
      </View>
      {error ? (
        <Caption role="alert" tone="danger">
          {error}
        </Caption>
      ) : (
        hint && <Caption aria-live="polite">{hint}</Caption>
      )}
    </View>
  );
};
