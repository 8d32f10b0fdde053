import {currencyInfo} from '../money/currencies.js';
import {firstReadings, isStacked} from './direction.js';
import {SCRIPTS} from './glyphKinds.js';
import {lineOf, textOf} from './glyphs.js';
import {withoutLookAlikes} from './lookAlikes.js';
import {
  WHOLE_LINE,
  doubtfulRanges,
  readAgain,
  withAlternatives,
} from './opinions.js';
import {isLarge, runsDownward} from './quads.js';
import {pageScripts, scriptOf, withoutScripts} from './scripts.js';
import {withSigns} from './signs.js';
import {withSmallDigits} from './smallDigits.js';

const NUMERAL = /[\d〇一二三四五六七八九十百千万円元]/;
// Their digits are as foreign to the tiny model as their letters.
const OWN_DIGITS = ['arabic', 'devanagari'];

// A script's own model is trusted with the whole line.
const unknownTo = (model, scripts) =>
  ['tiny', 'small'].includes(model)
    ? scripts.filter(script => SCRIPTS[script] !== model)
    : [];

/** Which model should read which part of the line again, for the sake of its prices. */
const secondOpinionFor = (ocr, frame, {quad, glyphs, script, vertical}) => {
  const hasNumeral = NUMERAL.test(textOf(glyphs));
  const own = SCRIPTS[script];
  if (
    own !== 'small' &&
    ocr.has(own) &&
    (hasNumeral || OWN_DIGITS.includes(script))
  ) {
    return {model: own, ranges: WHOLE_LINE};
  }
  const line = {large: isLarge(quad, frame), kana: script === 'kana'};
  return {
    model: 'small',
    ranges: vertical && hasNumeral ? WHOLE_LINE : doubtfulRanges(glyphs, line),
  };
};

/**
 * Reads quads well enough for prices: a Line for each, in order, perhaps with no text.
 * A `quick` reading uses the tiny model alone.
 */
export const readLines = async (ocr, frame, quads, {currency, quick}) => {
  const readings = await firstReadings(ocr, frame, quads);
  const page = {currency, scripts: pageScripts(readings, currency)};
  const hasCents = currencyInfo(currency).legalDigits > 0;
  const lines = [];
  for (const reading of readings) {
    const {quad, probe} = reading;
    const script = scriptOf(probe, page);
    const vertical = isStacked(reading) && runsDownward(quad);
    const corrected = (glyphs, model) =>
      withoutScripts(
        withoutLookAlikes(withSigns(glyphs, probe, page), currency),
        probe,
        unknownTo(model, page.scripts),
      );

    const first = corrected(reading.glyphs, 'tiny');
    const {model, ranges} = secondOpinionFor(ocr, frame, {
      quad,
      glyphs: first,
      script,
      vertical,
    });
    const again = !quick && ranges.length > 0;
    const glyphs = again
      ? corrected(await readAgain(ocr, reading, ranges, model), model)
      : first;
    lines.push(
      lineOf(
        withSmallDigits(withAlternatives(glyphs), probe, {
          large: isLarge(quad, frame),
          hasCents,
        }),
        {
          quad,
          steps: probe.kinds.length,
          vertical,
          script,
          model: again && ranges === WHOLE_LINE ? model : 'tiny',
        },
      ),
    );
  }
  return lines;
};
