import {rowsOfColumns} from './columns.js';
import {mayBeNumber, withLargePrint} from './largePrint.js';
import {isLarge} from './quads.js';
import {readLines} from './readLines.js';
import {isWhole, splitNumbers} from './splitNumbers.js';

const DISTANT_PIXELS = 120000;
const FEW_LINES = 8;

const without = (lines, gone) => lines.filter(line => !gone.has(line));

const looksLikeTag = (lines, frame) =>
  lines.length < FEW_LINES ||
  lines.some(
    ({quad, text}) =>
      mayBeNumber(quad) && isLarge(quad, frame) && /\d/.test(text),
  );

/** Looks again where the detector is known to go wrong. Lines that stay are the same objects. */
export const mendLines = async (ocr, frame, found, {currency}) => {
  const read = quads => readLines(ocr, frame, quads, {currency});

  const rows = rowsOfColumns(found);
  let lines = [...without(found, rows.replaced), ...(await read(rows.quads))];

  const splits = splitNumbers(lines);
  for (const [i, line] of (
    await read(splits.map(({quad}) => quad))
  ).entries()) {
    const {halves} = splits[i];
    if (
      isWhole(splits[i], line) &&
      halves.every(half => lines.includes(half))
    ) {
      lines = [...without(lines, new Set(halves)), line];
    }
  }

  if (looksLikeTag(lines, frame)) {
    const distant = await ocr.detect(frame, {pixels: DISTANT_PIXELS});
    const numbers = distant.filter(
      quad => isLarge(quad, frame) && mayBeNumber(quad),
    );
    lines = withLargePrint(lines, await read(numbers));
  }
  return lines;
};

/** Finds a frame's lines and reads them well enough for prices. */
export const findLines = async (ocr, frame, options) => {
  const found = await readLines(ocr, frame, await ocr.detect(frame), options);
  const lines = await mendLines(ocr, frame, found, options);
  return lines.filter(({text, script}) => text.trim() || script);
};
