// Tells which script a line is in, and hides what a model made up for a script that it lacks.
import {SCRIPTS} from './glyphKinds.js';
import {UNREADABLE, inOrder, isDigit, stretchesOf} from './glyphs.js';
import {foreignAt, meanOf, runsOf} from './probe.js';

const CURRENCIES = {
  kana: 'JPY',
  thai: 'THB',
  hangul: 'KRW KPW',
  cyrillic: 'RUB UAH BYN BGN RSD MKD KZT KGS TJS MNT',
  arabic:
    'AED AFN BHD DZD EGP IQD IRR JOD KWD LBP LYD MAD MRU OMR PKR QAR SAR SDG SYP TND YER',
  devanagari: 'INR NPR',
  other: 'GEL AMD ILS KHR LAK MMK LKR BDT ETB',
};
// Steps of a script that make it the page's although the currency does not suggest it.
const PAGE_STEPS = 40;
const WORD_STEPS = 3;
const CLEAR = 0.9;
// How foreign glyphs must look to be hidden. Losing a real digit would change an amount.
const FOREIGN_LETTERS = 0.4;
const FOREIGN_STRAY = 0.2;
const FOREIGN_NUMBER = 0.55;
const FOREIGN_DIGIT = 0.8;

// The probe mixes up Thai with Lao, Georgian and their like.
const ROUND = ['thai', 'other'];
const isRound = script => ROUND.includes(script);

const stepsOf = ({first, last}) => last + 1 - first;

const clearRuns = probe =>
  runsOf(probe).filter(
    run =>
      run.kind in SCRIPTS && run.strength > CLEAR && stepsOf(run) >= WORD_STEPS,
  );

const stepsIn = (runs, script) =>
  runs.reduce((sum, run) => sum + (run.kind === script ? stepsOf(run) : 0), 0);

/** The scripts to reckon with: the currency's, and any that the page plainly shows. */
export const pageScripts = (readings, currency) => {
  const runs = readings.flatMap(({probe, glyphs}) =>
    // Latin capitals can pass for Cyrillic, but then the recogniser has no doubts.
    glyphs.length && glyphs.every(({confidence}) => confidence > CLEAR)
      ? []
      : clearRuns(probe),
  );
  const steps = readings.reduce((sum, {probe}) => sum + probe.kinds.length, 0);
  const enough = Math.max(Math.min(PAGE_STEPS, steps / 4), steps / 16);
  const scripts = Object.keys(SCRIPTS).filter(
    script =>
      CURRENCIES[script].includes(currency) || stepsIn(runs, script) > enough,
  );
  return scripts.some(isRound) ? [...new Set([...scripts, ...ROUND])] : scripts;
};

/** The page's script of which the line has most, if it has a word of any. */
export const scriptOf = (probe, {scripts, currency}) => {
  const runs = scripts.length ? clearRuns(probe) : [];
  const [most] = scripts
    .filter(script => stepsIn(runs, script))
    .sort((a, b) => stepsIn(runs, b) - stepsIn(runs, a));
  return (
    (isRound(most) &&
      ROUND.find(script => CURRENCIES[script].includes(currency))) ||
    most
  );
};

const isLetter = ({char}) => /[^\s\d.,:()/\-–…·%\p{Sc}]/u.test(char);

/** The glyphs of a word that a model made up. `foreignness` measures any list of them. */
const madeUpIn = (word, foreignness) => {
  const each = (glyphs, least) =>
    glyphs.filter(glyph => foreignness([glyph]) > least);
  const letters = stretchesOf(word, isLetter).flatMap(run =>
    foreignness(run) > FOREIGN_LETTERS ? run : [],
  );
  const digits = stretchesOf(word, isDigit).flatMap(run => {
    const isStray = letters.length > 0 && run.length === 1;
    return foreignness(run) > (isStray ? FOREIGN_STRAY : FOREIGN_NUMBER)
      ? run
      : each(run, FOREIGN_DIGIT);
  });
  return [...letters, ...digits, ...each(word, CLEAR)];
};

const unreadableAt = step => ({char: UNREADABLE, confidence: 0, step});

/** Replaces the glyphs that lie on `scripts`, and marks words that gave no glyph at all. */
export const withoutScripts = (glyphs, probe, scripts) => {
  if (!scripts.length) {
    return glyphs;
  }
  const foreignness = list =>
    meanOf(list, ({step}) => foreignAt(probe, Math.round(step), scripts));
  const words = stretchesOf(
    glyphs,
    ({char, settled}) => char !== ' ' && !settled,
  );
  const madeUp = new Set(words.flatMap(word => madeUpIn(word, foreignness)));
  const skipped = clearRuns(probe).filter(
    ({kind, first, last}) =>
      scripts.includes(kind) &&
      !glyphs.some(
        ({step, char}) => char !== ' ' && step >= first && step <= last,
      ),
  );
  return inOrder([
    ...glyphs.map(glyph =>
      madeUp.has(glyph) ? unreadableAt(glyph.step) : glyph,
    ),
    ...skipped.map(({first, last}) => unreadableAt((first + last) / 2)),
  ]);
};
