import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {StyleSheet} from 'react-native';
import {useColors} from 'theme';

const styles = StyleSheet.create({icon: {flexShrink: 0}});

/** Decoration only: whatever holds an icon carries the accessibility label. */
export const Icon = ({name, size = 22, tone = 'text', color}) => {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      aria-hidden
      style={styles.icon}
      name={name}
      size={size}
      color={color ?? colors[tone]}
    />
  );
};
