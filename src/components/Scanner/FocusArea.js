import {useEffect, useState} from 'react';
import {Pressable, StyleSheet, View} from 'react-native';
import {FOCUS_RING, styles} from './styles';

const RING_MS = 800;

/** Tap to focus, with a ring where the tap landed. */
export const FocusArea = ({preview}) => {
  const [point, setPoint] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setPoint(null), RING_MS);
    return () => clearTimeout(timer);
  }, [point]);
  const focus = ({nativeEvent: {locationX: x, locationY: y}}) => {
    setPoint({x, y});
    preview.current.focus({x, y});
  };
  return (
    <Pressable
      testID="focus-area"
      accessible={false}
      tabIndex={-1}
      onPressIn={focus}
      style={StyleSheet.absoluteFill}>
      {point && (
        <View
          style={[
            styles.focusRing,
            {left: point.x - FOCUS_RING / 2, top: point.y - FOCUS_RING / 2},
          ]}
        />
      )}
    </Pressable>
  );
};
