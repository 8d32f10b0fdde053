import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {useColors} from 'theme';

/** Decoration only: whatever holds an icon carries the accessibility label. */
export const Icon = ({name, size = 22, tone = 'text', color}) => {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
};
