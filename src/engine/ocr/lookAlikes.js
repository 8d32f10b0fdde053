// Glyphs that a recogniser mixes up, and that their place in a price settles.
import {textOf} from './glyphs.js';

const LOOK_ALIKES = [
  {char: '0', seenAs: /[Oo]/, before: /(^|[^a-z])$/, after: /^[.,]\d\d/},
  {char: '0', seenAs: /[Oo]/, before: /\d[.,]$/, after: /^\d/},
  {
    char: '1',
    seenAs: /[Il]/,
    before: /(^|[^\p{L}])[Il]?$/u,
    after: /^[\dIl]?(\s|$|[.,]\d)/,
    needsRunnerUp: true,
  },
  {
    char: '円',
    seenAs: /[門冂丹内同日月]/,
    before: /\d{3}$/,
    after: /^(\P{sc=Han}|税|$)/u,
    currency: 'JPY',
  },
];
const REACH = 3;
const RUNNER_UP = 0.3;

export const withoutLookAlikes = (glyphs, source) =>
  glyphs.map((glyph, i) => {
    const meant = LOOK_ALIKES.find(
      ({char, seenAs, before, after, needsRunnerUp, currency = source}) =>
        currency === source &&
        (!needsRunnerUp ||
          (glyph.runnerUp?.char === char &&
            glyph.runnerUp.confidence > RUNNER_UP)) &&
        seenAs.test(glyph.char) &&
        before.test(textOf(glyphs.slice(Math.max(0, i - REACH), i))) &&
        after.test(textOf(glyphs.slice(i + 1, i + 1 + REACH))),
    );
    return meant
      ? {
          ...glyph,
          char: meant.char,
          confidence: Math.max(glyph.confidence, 0.8),
        }
      : glyph;
  });
