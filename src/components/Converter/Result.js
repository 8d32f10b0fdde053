import {View} from 'react-native';
import {Money} from 'common/Text/Text';
import {useLayout} from 'hooks/useLayout';
import {fontScale} from 'theme';
import {emsOf} from 'theme/textWidth';

const FULL_SIZE = 32;

/** Shrinks to one line, since an amount that wraps reads as another amount. */
export const Result = ({text}) => {
  const [box, onLayout] = useLayout();
  const full = FULL_SIZE * fontScale();
  const fontSize = Math.min(full, (box?.width ?? Infinity) / emsOf(text));
  return (
    <View onLayout={onLayout}>
      <Money
        testID="converted"
        aria-live="polite"
        tone="accent"
        allowFontScaling={false}
        style={{fontSize, lineHeight: full * 1.4}}>
        {text}
      </Money>
    </View>
  );
};
