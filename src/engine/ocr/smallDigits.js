// Keeps digits of different sizes apart, which the recogniser runs together: 199⁹⁹ is not 19999.
import {inOrder, isDigit, stretchesOf} from './glyphs.js';
import {chanceAt, meanOf} from './probe.js';

export const SUPERSCRIPTS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
const CENTS = 2;
const FULL_SIZE = 0.3;
// Raised cents are common in a tag's large print and rare elsewhere.
const SMALL_IN_LARGE_PRINT = 0.4;
const SMALL = 0.9;

export const withSmallDigits = (glyphs, probe, {large, hasCents}) => {
  const smallness = digits =>
    meanOf(digits, ({step}) => chanceAt(probe, step, 'small'));
  const raised = new Set();
  const gaps = [];
  for (const digits of stretchesOf(glyphs, isDigit).filter(
    ({length}) => length > CENTS,
  )) {
    const [whole, cents] = [digits.slice(0, -CENTS), digits.slice(-CENTS)];
    const later = glyphs.slice(glyphs.indexOf(cents[1]) + 1);
    const endsNumber =
      !later.slice(0, 2).some(isDigit) || later[0].char === ' ';
    const areCents =
      smallness(whole) < FULL_SIZE &&
      smallness(cents) > (large ? SMALL_IN_LARGE_PRINT : SMALL);
    if (hasCents && endsNumber && areCents) {
      cents.forEach(digit => raised.add(digit));
    }
    // A weight in small print may run into the price after it.
    const price = digits.findIndex(
      (digit, i) => i > 1 && smallness([digit]) < FULL_SIZE,
    );
    if (price > 0 && smallness(digits.slice(0, price)) > 1 - FULL_SIZE) {
      gaps.push({char: ' ', confidence: 1, step: digits[price].step - 0.5});
    }
  }
  return inOrder([
    ...glyphs.map(glyph =>
      raised.has(glyph) ? {...glyph, char: SUPERSCRIPTS[glyph.char]} : glyph,
    ),
    ...gaps,
  ]);
};
