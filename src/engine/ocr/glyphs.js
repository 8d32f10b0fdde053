// A glyph is {char, confidence, step, runnerUp?, settled?}. `step` is where in the strip it was
// read, and `settled` marks a sign that the probe has put in.
import {boxAround} from './quads.js';
import {meanOf} from './probe.js';

export const UNREADABLE = '\ufffd';
const MAX_PITCH = 6;
const LONE_PITCH = 4;

export const isDigit = glyph => glyph?.char >= '0' && glyph.char <= '9';

export const textOf = glyphs => glyphs.map(({char}) => char).join('');

export const inOrder = glyphs => glyphs.sort((a, b) => a.step - b.step);

/** The stretches of neighbouring glyphs that pass `test`. */
export const stretchesOf = (glyphs, test) => {
  const stretches = [];
  let open = null;
  for (const glyph of glyphs) {
    if (!test(glyph)) {
      open = null;
    } else if (open) {
      open.push(glyph);
    } else {
      stretches.push((open = [glyph]));
    }
  }
  return stretches;
};

/** Arabic is read from the left like everything else, so all but its numbers come out backwards. */
const rightToLeft = chars => {
  const reversed = [...chars].reverse();
  for (const run of stretchesOf([...reversed], ({char}) =>
    /[\p{N}\p{sc=Latin}.,:٫٬%]/u.test(char),
  )) {
    reversed.splice(
      reversed.indexOf(run[0]),
      run.length,
      ...[...run].reverse(),
    );
  }
  return reversed;
};

/** `model` is the best model that has read all of the line. */
export const lineOf = (glyphs, {quad, steps, vertical, script, model}) => {
  const seen = glyphs.map(({char, confidence, step, alternative}, i) => {
    const before = step - glyphs[i - 1]?.step;
    const after = glyphs[i + 1]?.step - step;
    const reach = pitch =>
      Math.min(Math.abs(pitch) || LONE_PITCH, MAX_PITCH) / 2;
    return {
      char,
      confidence,
      start: Math.max(0, step + 0.5 - reach(before || after)) / steps,
      end: Math.min(steps, step + 0.5 + reach(after || before)) / steps,
      ...(alternative && {alternative}),
    };
  });
  const chars = model === 'arabic' ? rightToLeft(seen) : seen;
  const text = textOf(chars);
  return {
    text,
    confidence: meanOf(glyphs, ({confidence}) => confidence),
    box: boxAround(quad),
    quad,
    chars,
    vertical,
    script,
    model,
    unreadable: text.includes(UNREADABLE),
  };
};
