const EM_WIDTHS = [
  [/[ \u00a0\u202f.,:;'’()/1ijlrtfI]/, 0.4],
  [/[a-z]/, 0.65],
  [/[→MWmw%\u2e80-\uffff]/, 1.05],
];
const USUAL_EM_WIDTH = 0.7;

/** A slightly generous width of bold text in font sizes, with no render to measure it. */
export const emsOf = text =>
  [...text].reduce(
    (sum, character) =>
      sum +
      (EM_WIDTHS.find(([kind]) => kind.test(character))?.[1] ?? USUAL_EM_WIDTH),
    0,
  );
