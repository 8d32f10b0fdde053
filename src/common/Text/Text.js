import {Text as NativeText} from 'react-native';
import {typography, useColors} from 'theme';

/** `variant` names a style of the theme's typography, and `tone` one of its colours. */
export const Text = ({variant = 'body', tone = 'text', style, ...props}) => {
  const colors = useColors();
  return (
    <NativeText
      style={[typography[variant], {color: colors[tone]}, style]}
      {...props}
    />
  );
};

export const Heading = props => (
  <Text variant="heading" role="heading" aria-level={2} {...props} />
);

export const Caption = props => (
  <Text variant="caption" tone="muted" {...props} />
);

export const Money = props => <Text variant="money" {...props} />;
