// A second opinion from the small model, which costs five times as much as the tiny one per
// pixel. So it sees only the stretch of a line around a number that may be a price.
import {UNREADABLE, inOrder, isDigit, stretchesOf, textOf} from './glyphs.js';
import {COLUMN_BYTES, STEP} from './strips.js';

const SURE = 0.9;
const SURE_IN_LARGE_PRINT = 0.97;
const SURE_BESIDE = 0.7;
const SHORT_LINE = 4;
const CLEAR_POINT = 0.7;
const NEAR_STEPS = 1;
const WORTH_OFFERING = 0.1;
// A sign or unit beside the number is read again too.
const NEIGHBOURS = 2;
const CONTEXT_STEPS = 3;
const IN_NUMBER = /[\d.,:/-]/;
const NO_PRICE = /\d{7}|\d[:/-]\d+[:/-]\d|\d\d:\d\d|\d\d\.\d\d\.\d\d/;

/** An unsure digit names the other digit that it may be. */
export const withAlternatives = glyphs =>
  glyphs.map(glyph =>
    isDigit(glyph) &&
    isDigit(glyph.runnerUp) &&
    glyph.runnerUp.confidence > WORTH_OFFERING
      ? {...glyph, alternative: glyph.runnerUp.char}
      : glyph,
  );

/** The better model's glyph, surer if the first agrees and less sure if it saw something else. */
const weighed = (glyph, first) => {
  const near = first.filter(
    ({step}) => Math.abs(step - glyph.step) <= NEAR_STEPS,
  );
  const twin = near.find(({char}) => char === glyph.char);
  if (twin) {
    return {
      ...glyph,
      confidence: 1 - (1 - glyph.confidence) * (1 - twin.confidence / 2),
    };
  }
  const rival =
    near.find(isDigit) ?? near.find(({char}) => /\p{L}/u.test(char));
  if (!rival) {
    return glyph;
  }
  const doubt = isDigit(glyph) ? rival.confidence ** 2 / 3 : 0;
  return {
    ...glyph,
    confidence: glyph.confidence * (1 - doubt),
    runnerUp: rival,
  };
};

/** A decimal point is more easily overlooked than imagined. */
const isLostPoint = ({char, confidence, step}, better) => {
  const next = better.findIndex(glyph => glyph.step >= step);
  return (
    /[.,]/.test(char) &&
    confidence > CLEAR_POINT &&
    better[next]?.step > step &&
    isDigit(better[next - 1]) &&
    isDigit(better[next]) &&
    !better.some(
      glyph =>
        /[.,]/.test(glyph.char) &&
        Math.abs(glyph.step - step) < 2 * CONTEXT_STEPS,
    )
  );
};

/** A step between two glyphs from `index` outward, with no digit that could fall on either side. */
const seamFrom = (glyphs, index, direction) => {
  const [inner, outer] = [glyphs[index], glyphs[index + direction]];
  if (!outer) {
    return direction * Infinity;
  }
  return isDigit(inner) || isDigit(outer)
    ? seamFrom(glyphs, index + direction, direction)
    : (inner.step + outer.step) / 2;
};

// Whether a separator is a point or a comma is for the parser to weigh.
const isUnsure = ({char, confidence, runnerUp}, sure) => {
  const isEither = /[.,]/.test(char) && /[.,]/.test(runnerUp?.char ?? '');
  return (
    confidence + (isEither ? runnerUp.confidence : 0) < sure &&
    !/[\s\ufffd]/.test(char)
  );
};

const isDoubtful = (glyphs, first, last, {large, script}) => {
  const number = glyphs.slice(first, last + 1);
  const beside = [glyphs[first - 1], glyphs[last + 1]].filter(Boolean);
  const isInWords =
    first === last &&
    (glyphs.length > SHORT_LINE ||
      beside.some(({char}) => char === UNREADABLE));
  if (isInWords || NO_PRICE.test(textOf(number))) {
    return false;
  }
  // In large print the tiny model can be sure of every digit and still skip the point.
  const mayLackPoint = large && number.length > 2 && number.every(isDigit);
  return (
    script === 'kana' ||
    mayLackPoint ||
    number.some(glyph => isUnsure(glyph, large ? SURE_IN_LARGE_PRINT : SURE)) ||
    beside.some(glyph => isUnsure(glyph, SURE_BESIDE))
  );
};

/** The ranges of steps, as [from, to], around numbers that are worth a second opinion. */
export const doubtfulRanges = (glyphs, traits) => {
  const ranges = [];
  for (const stretch of stretchesOf(glyphs, ({char}) => IN_NUMBER.test(char))) {
    const digits = stretch.filter(isDigit);
    const first = glyphs.indexOf(digits[0]);
    const last = glyphs.indexOf(digits[digits.length - 1]);
    if (first < 0 || !isDoubtful(glyphs, first, last, traits)) {
      continue;
    }
    const from = seamFrom(glyphs, Math.max(0, first - NEIGHBOURS), -1);
    const to = seamFrom(glyphs, last + NEIGHBOURS, 1);
    const previous = ranges[ranges.length - 1];
    if (previous && from <= previous[1] + 2 * CONTEXT_STEPS) {
      previous[1] = to;
    } else {
      ranges.push([from, to]);
    }
  }
  return ranges;
};

export const WHOLE_LINE = [[-Infinity, Infinity]];

export const isWithin = (ranges, {step}) =>
  ranges.some(([from, to]) => step > from && step <= to);

/** The glyphs in `ranges` as `model` reads them, weighed against the first reading. */
export const readAgain = async (ocr, {strip, glyphs}, ranges, model) => {
  const stepBytes = STEP * COLUMN_BYTES;
  const better = [];
  for (const range of ranges) {
    const [from, to] = range.map(Math.ceil);
    const offset = Math.max(0, from - CONTEXT_STEPS);
    const part = strip.slice(
      offset * stepBytes,
      (to + CONTEXT_STEPS) * stepBytes,
    );
    const read = (await ocr.recognize(part, model)).glyphs
      .map(glyph => weighed({...glyph, step: glyph.step + offset}, glyphs))
      .filter(glyph => isWithin([range], glyph));
    better.push(...read, ...glyphs.filter(glyph => isLostPoint(glyph, read)));
  }
  return inOrder(better);
};
