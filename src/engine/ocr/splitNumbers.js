// The detector may cut a number at its point, leaving "139" beside "44". Read as one, the two
// halves show whether there is a point between them.
import {lengthOf, partOf, placeIn, thicknessOf} from './quads.js';

// In line heights.
const MAX_GAP = 0.25;
const MAX_OFFSET = 0.22;

const digitsOf = text => text.replace(/\D/g, '');

/** The quad around both lines, if `right` goes on where `left` ends and is as tall. */
const joinedQuad = (left, right) => {
  const [start, end, , bottom] = right.quad.map(corner =>
    placeIn(left.quad, corner),
  );
  const gap = ((start[0] - 1) * lengthOf(left.quad)) / thicknessOf(left.quad);
  const goesOn =
    start[0] > 0.3 &&
    end[0] > 1 &&
    gap < MAX_GAP &&
    Math.abs(start[1]) < MAX_OFFSET &&
    Math.abs(bottom[1] - 1) < MAX_OFFSET;
  return goesOn ? partOf(left.quad, {end: end[0]}) : null;
};

/** Pairs of lines that may be one number, as {halves, quad}. */
export const splitNumbers = lines => {
  const lefts = lines.filter(
    ({text, vertical}) => !vertical && /(^|[^\d.,])\d{1,4}[.,]?$/.test(text),
  );
  const rights = lines.filter(({text}) => /^[.,]?\d{2,3}(?![\d.,])/.test(text));
  return lefts
    .flatMap(left =>
      rights.map(right => ({
        halves: [left, right],
        quad: joinedQuad(left, right),
      })),
    )
    .filter(({quad}) => quad);
};

export const isWhole = ([left, right], {text}) =>
  digitsOf(text) === digitsOf(left.text + right.text) &&
  new RegExp(
    `${digitsOf(left.text).slice(-1)}[.,] ?${digitsOf(right.text).slice(0, 2)}`,
  ).test(text);
