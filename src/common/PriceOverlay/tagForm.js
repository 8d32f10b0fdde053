import {emsOf} from 'theme/textWidth';

/** A line of text at a font size, in a box with the given padding. */
export const tagForm = (text, fontSize, [padX, padY], maxWidth = Infinity) => ({
  text,
  fontSize,
  width: Math.min(maxWidth, Math.ceil(emsOf(text) * fontSize) + 2 * padX),
  height: Math.ceil(fontSize * 1.35) + 2 * padY,
});
