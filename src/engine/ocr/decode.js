// Turns a recogniser's steps into a Line.
import {boxAround} from './quads.js';

const BLANK = 0;

export const lineOf = (quad, chars, more) => ({
  vertical: false,
  ...more,
  text: chars.map(({char}) => char).join(''),
  confidence: chars.length
    ? chars.reduce((sum, {confidence}) => sum + confidence, 0) / chars.length
    : 0,
  box: boxAround(quad),
  quad,
  chars,
});

/** `classes` and `chances` hold the best and the second-best class of each step. */
export const decodeSteps = ({classes, chances}, characters) => {
  const steps = classes.length / 2;
  const charOf = id => (id === BLANK ? '' : (characters[id - 1] ?? ' '));
  const found = [];
  for (let step = 0; step < steps; step++) {
    const id = classes[2 * step];
    if (id === BLANK) {
      continue;
    }
    if (id !== classes[2 * step - 2]) {
      found.push({id, first: step, peak: step});
    }
    const glyph = found[found.length - 1];
    glyph.last = step;
    if (chances[2 * step] > chances[2 * glyph.peak]) {
      glyph.peak = step;
    }
  }
  const middles = found.map(({first, last}) => (first + last + 1) / 2);
  return found.map(({id, peak}, i) => {
    const before = middles[i] - middles[i - 1];
    const after = middles[i + 1] - middles[i];
    const reach = gap => Math.min(gap || 4, 6) / 2;
    return {
      char: charOf(id),
      confidence: chances[2 * peak],
      start: Math.max(0, middles[i] - reach(before || after)) / steps,
      end: Math.min(steps, middles[i] + reach(after || before)) / steps,
    };
  });
};
