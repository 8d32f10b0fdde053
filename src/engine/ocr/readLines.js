import {lengthOf, thicknessOf, turned} from './quads.js';

const SURE = 0.9;

/** Reads quads well enough for prices: a Line per quad, perhaps with no text. */
export const readLines = async (ocr, frame, quads) => {
  const lines = await ocr.read(
    frame,
    quads.map(quad =>
      turned(quad, thicknessOf(quad) > 2 * lengthOf(quad) ? 1 : 0),
    ),
  );
  const unsure = lines.filter(
    ({text, chars}) =>
      /\d/.test(text) && chars.some(({confidence}) => confidence < SURE),
  );
  const again = await ocr.read(
    frame,
    unsure.map(({quad}) => quad),
    {model: 'small'},
  );
  return lines.map(line => again[unsure.indexOf(line)] ?? line);
};

/** Reads the words again where a better model for them exists. Lines keep their places. */
export const readLabels = async (ocr, frame, lines) => lines;
