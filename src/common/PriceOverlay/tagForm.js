// Tags are sized from their text instead of measured, so that one render places them all.
const EM_WIDTHS = [
  [/[ \u00a0\u202f.,:;'’()/1ijlrtfI]/, 0.4],
  [/[a-z]/, 0.65],
  [/[→MWmw%\u2e80-\uffff]/, 1.05],
];
const USUAL_EM_WIDTH = 0.7;

const emsOf = text =>
  [...text].reduce(
    (sum, character) =>
      sum +
      (EM_WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? USUAL_EM_WIDTH),
    0,
  );

/** A line of text at a font size, in a box with the given padding. */
export const tagForm = (text, fontSize, [padX, padY], maxWidth = Infinity) => ({
  text,
  fontSize,
  width: Math.min(maxWidth, Math.ceil(emsOf(text) * fontSize) + 2 * padX),
  height: Math.ceil(fontSize * 1.35) + 2 * padY,
});
