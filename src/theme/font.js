import {PixelRatio} from 'react-native';

/** Phones scale text by the system setting on their own. */
export const font = (face, size, lineHeight) => ({
  fontFamily: `Poppins-${face}`,
  fontSize: size,
  lineHeight,
});

export const fontScale = () => PixelRatio.getFontScale();
