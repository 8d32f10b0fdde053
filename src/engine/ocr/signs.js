// Puts in the currency signs that the probe sees and the recogniser misread or skipped.
import {SIGNS, signsBeyond} from './glyphKinds.js';
import {UNREADABLE, isDigit} from './glyphs.js';
import {chanceAt, runsOf} from './probe.js';

const HINTED = 0.05;
const LIKELY = 0.5;
const CERTAIN = 0.97;
// Letters that stand for a sign which the recogniser lacks.
const STAND_INS = {'฿': 'Bß', '₩': 'W', '₽': 'P'};

/** The source currency's sign needs little proof. Another needs much, and a fitting place. */
const isBelieved = ({kind, strength}, {under, next}, {currency, scripts}) => {
  const sign = SIGNS[kind];
  if (sign.currency === currency) {
    return strength > LIKELY;
  }
  const isOtherSign = under.some(
    ({char, confidence}) => /[\p{Sc}%]/u.test(char) && confidence > LIKELY,
  );
  const leadsNumber =
    kind in STAND_INS && isDigit(next) && !under.some(isDigit);
  return (
    strength > CERTAIN &&
    !isOtherSign &&
    (leadsNumber || scripts.includes(sign.script))
  );
};

const glyphsOf = ({kind, first, last, strength}) =>
  [...kind].map((char, i, {length}) => ({
    char,
    confidence: strength,
    step: first - 0.5 + ((i + 0.5) * (last + 1 - first)) / length,
    settled: true,
  }));

/**
 * Where the probe only suspects the source currency's sign, a look-alike beside a number is
 * taken for it, and a number's first digit loses confidence.
 */
const withHintedSigns = (glyphs, probe, {currency}) => {
  const sign = Object.keys(STAND_INS).find(
    char => SIGNS[char].currency === currency,
  );
  return glyphs.map((glyph, i) => {
    const chance = sign ? chanceAt(probe, Math.round(glyph.step), sign) : 0;
    const [follows, leads] = [
      isDigit(glyphs[i - 1]),
      glyphs.slice(i + 1, i + 3).some(isDigit),
    ];
    if (chance < HINTED) {
      return glyph;
    }
    if (isDigit(glyph) && leads && !follows) {
      return {...glyph, confidence: glyph.confidence * (1 - Math.sqrt(chance))};
    }
    const isLookAlike =
      `${STAND_INS[sign]}$`.includes(glyph.char) && (follows || leads);
    return isLookAlike ? {...glyph, char: sign, settled: true} : glyph;
  });
};

export const withSigns = (glyphs, probe, page, model) =>
  runsOf(probe)
    .filter(({kind}) => signsBeyond(model).includes(kind))
    .reduce(
      (current, run) => {
        const isStandIn = ({char, step}) =>
          (char === run.kind || STAND_INS[run.kind]?.includes(char)) &&
          step >= run.first - 1 &&
          step <= run.last + 1;
        const before = current.filter(
          glyph => glyph.step < run.first && !isStandIn(glyph),
        );
        const after = current.filter(
          glyph => glyph.step > run.last && !isStandIn(glyph),
        );
        const under = current.slice(
          before.length,
          current.length - after.length,
        );
        const [previous, next] = [before[before.length - 1], after[0]];
        if (under.length === 1 && [previous, under[0], next].every(isDigit)) {
          return current;
        }
        if (isBelieved(run, {under, next}, page)) {
          return [...before, ...glyphsOf(run), ...after];
        }
        // Whatever the sign is, it is no digit.
        const hidden = glyph =>
          run.strength > CERTAIN && isDigit(glyph)
            ? {...glyph, char: UNREADABLE, confidence: 0}
            : glyph;
        return [...before, ...under.map(hidden), ...after];
      },
      withHintedSigns(glyphs, probe, page),
    );
