import {currencyInfo} from '../money/currencies.js';
import {firstReadings, isStacked} from './direction.js';
import {SCRIPTS, isScriptModel} from './glyphKinds.js';
import {inOrder, lineOf, textOf} from './glyphs.js';
import {withoutLookAlikes} from './lookAlikes.js';
import {
  WHOLE_LINE,
  doubtfulRanges,
  isWithin,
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

/** A model's glyphs, with what the probe knows better put right. */
const corrected = (glyphs, {probe}, page, model) => {
  const signed = withoutLookAlikes(
    withSigns(glyphs, probe, page, model),
    page.currency,
  );
  const unknown = page.scripts.filter(script => SCRIPTS[script] !== model);
  return isScriptModel(model) ? signed : withoutScripts(signed, probe, unknown);
};

/** Which model should read which part of the line again, for the sake of its prices. */
const secondOpinionFor = (ocr, glyphs, traits) => {
  const hasNumeral = NUMERAL.test(textOf(glyphs));
  const own = SCRIPTS[traits.script];
  if (
    ocr.has(own) &&
    isScriptModel(own) &&
    (hasNumeral || OWN_DIGITS.includes(traits.script))
  ) {
    return {model: own, ranges: WHOLE_LINE};
  }
  const ranges =
    traits.vertical && hasNumeral ? WHOLE_LINE : doubtfulRanges(glyphs, traits);
  return {model: 'small', ranges};
};

const readLine = async (ocr, reading, {frame, page, quick}) => {
  const {quad, probe} = reading;
  const traits = {
    script: scriptOf(probe, page),
    vertical: isStacked(reading) && runsDownward(quad),
    large: isLarge(quad, frame),
    hasCents: currencyInfo(page.currency).legalDigits > 0,
  };
  const finish = (glyphs, model) =>
    lineOf(withSmallDigits(withAlternatives(glyphs), probe, traits), {
      ...traits,
      quad,
      model,
      steps: probe.kinds.length,
    });

  const first = corrected(reading.glyphs, reading, page, 'tiny');
  const {model, ranges} = secondOpinionFor(ocr, first, traits);
  if (quick || !ranges.length) {
    return finish(first, 'tiny');
  }
  const second = corrected(
    await readAgain(ocr, reading, ranges, model),
    reading,
    page,
    model,
  );
  const glyphs = inOrder([
    ...first.filter(glyph => !isWithin(ranges, glyph)),
    ...second.filter(glyph => isWithin(ranges, glyph)),
  ]);
  return finish(glyphs, ranges === WHOLE_LINE ? model : 'tiny');
};

/**
 * Reads quads well enough for prices: a Line for each, in order, perhaps with no text.
 * A `quick` reading uses the tiny model alone.
 */
export const readLines = async (ocr, frame, quads, {currency, quick}) => {
  const readings = await firstReadings(ocr, frame, quads);
  const page = {currency, scripts: pageScripts(readings, currency)};
  const lines = [];
  for (const reading of readings) {
    lines.push(await readLine(ocr, reading, {frame, page, quick}));
  }
  return lines;
};
