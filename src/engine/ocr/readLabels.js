import {SCRIPTS, signsBeyond} from './glyphKinds.js';
import {inOrder, lineOf} from './glyphs.js';
import {withoutLookAlikes} from './lookAlikes.js';
import {readAgain} from './opinions.js';
import {SUPERSCRIPTS} from './smallDigits.js';
import {stepsIn} from './strips.js';

const SURE = 0.95;
// The small model needs about half a megabyte a step while it runs.
const PART_STEPS = 64;

const betterModelFor = (ocr, {script, unreadable, model, text, chars}) => {
  if (model !== 'tiny') {
    return null;
  }
  if (ocr.has(SCRIPTS[script])) {
    return SCRIPTS[script];
  }
  // The tiny model has a third of the Chinese characters, and takes the rest for look-alikes.
  const doubtful =
    /\p{sc=Han}/u.test(text) ||
    chars.some(
      ({char, confidence}) => /\p{L}/u.test(char) && confidence < SURE,
    );
  return doubtful && !unreadable ? 'small' : null;
};

/** Ranges of steps that cover a line, and part a long one at a space or else between glyphs. */
const partsOf = ({chars, unreadable}, steps) => {
  const spaces = chars.filter(({char}) => char === ' ');
  const places = spaces.length
    ? spaces.map(({start, end}) => (start + end) / 2)
    : chars.map(({end}) => end);
  const seams = [];
  for (const step of unreadable
    ? []
    : places.map(place => place * steps - 0.5)) {
    const last = seams[seams.length - 1] ?? 0;
    if (step - last > PART_STEPS && steps - step > PART_STEPS / 4) {
      seams.push(step);
    }
  }
  return [...seams, Infinity].map((to, i) => [seams[i - 1] ?? -Infinity, to]);
};

/** The new glyphs, but with the signs and small digits that only the probe could see. */
const withProbedGlyphs = (glyphs, {chars, steps, model}) => {
  const probed = signsBeyond(model).join('') + SUPERSCRIPTS;
  const kept = chars.filter(({char}) => probed.includes(char));
  const isCovered = ({step}) =>
    kept.some(
      ({start, end}) =>
        step + 0.5 >= start * steps && step + 0.5 <= end * steps,
    );
  return inOrder([
    ...glyphs.filter(glyph => !isCovered(glyph)),
    ...kept.map(char => ({
      ...char,
      step: ((char.start + char.end) * steps - 1) / 2,
    })),
  ]);
};

/** The same lines in the same order, their words read again where a better model is at hand. */
export const readLabels = async (ocr, frame, lines, {currency}) => {
  const wanted = lines.filter(line => betterModelFor(ocr, line));
  const strips = await ocr.cut(
    frame,
    wanted.map(({quad}) => quad),
  );
  const better = new Map();
  for (const [i, line] of wanted.entries()) {
    const model = betterModelFor(ocr, line);
    const steps = stepsIn(strips[i]);
    const reading = {strip: strips[i], glyphs: []};
    const glyphs = await readAgain(ocr, reading, partsOf(line, steps), model);
    const base = {...line, steps, model};
    better.set(
      line,
      lineOf(withProbedGlyphs(withoutLookAlikes(glyphs, currency), base), base),
    );
  }
  return lines.map(line => better.get(line) ?? line);
};
