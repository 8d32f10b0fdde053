import {isDigit} from './glyphs.js';

const BLANK = 0;
const FAINT_MARK = 0.2;
const WIDER = 1.3;
const WIDE_STEPS = 6;

/**
 * Digits run together make a wrong amount, so the gap between two gets the point or space that
 * came second there, or a space if it is twice as wide as the line's other gaps.
 */
const withFaintMarks = (glyphs, runnerUpAt) => {
  const pitchAt = i =>
    isDigit(glyphs[i]) && isDigit(glyphs[i + 1])
      ? glyphs[i + 1].step - glyphs[i].step
      : 0;
  const pitches = glyphs
    .map((_, i) => pitchAt(i))
    .filter(Boolean)
    .sort((a, b) => a - b);
  const usual = pitches[(pitches.length - 1) >> 1];
  return glyphs.flatMap((glyph, i) => {
    const pitch = pitchAt(i);
    const step = glyph.step + pitch / 2;
    for (let at = glyph.step + 1; at < glyph.step + pitch; at++) {
      const {char, confidence} = runnerUpAt(at);
      if (
        confidence > FAINT_MARK &&
        (/[.,]/.test(char) || (char === ' ' && pitch > WIDER * usual))
      ) {
        return [glyph, {char, confidence, step}];
      }
    }
    return pitch >= Math.max(WIDE_STEPS, 2 * usual)
      ? [glyph, {char: ' ', confidence: 1, step}]
      : [glyph];
  });
};

/**
 * Collapses a recogniser's steps into glyphs. `classes` and `chances` hold the best and the
 * second-best class of each step.
 */
export const decodeSteps = (classes, chances, characters) => {
  const choiceAt = i => ({
    // The class after the last character is the space.
    char: classes[i] === BLANK ? '' : (characters[classes[i] - 1] ?? ' '),
    confidence: chances[i],
  });
  const runnerUpAt = step => choiceAt(2 * step + 1);
  const glyphs = [];
  for (let i = 0; i < classes.length; i += 2) {
    if (classes[i] === BLANK) {
      continue;
    }
    const repeated = classes[i] === classes[i - 2];
    if (!repeated || chances[i] > glyphs[glyphs.length - 1].confidence) {
      const step = i / 2;
      glyphs[glyphs.length - (repeated ? 1 : 0)] = {
        ...choiceAt(i),
        step,
        runnerUp: runnerUpAt(step),
      };
    }
  }
  return withFaintMarks(glyphs, runnerUpAt);
};
