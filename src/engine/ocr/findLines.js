import {rowsOfColumns} from './columns.js';
import {looksLikeTag, mayAddDigits, withLargePrint} from './largePrint.js';
import {readLines} from './readLines.js';
import {isWhole, splitNumbers} from './splitNumbers.js';

const DISTANT_PIXELS = 120000;

const without = (lines, gone) => lines.filter(line => !gone.has(line));

/** Looks again where the detector is known to go wrong. Lines that stay are the same objects. */
export const mendLines = async (ocr, frame, found, {currency}) => {
  const read = quads => readLines(ocr, frame, quads, {currency});

  const rows = rowsOfColumns(found);
  let lines = [...without(found, rows.replaced), ...(await read(rows.quads))];

  const splits = splitNumbers(lines);
  const joined = await read(splits.map(({quad}) => quad));
  splits.forEach(({halves}, i) => {
    if (
      isWhole(halves, joined[i]) &&
      halves.every(half => lines.includes(half))
    ) {
      lines = [...without(lines, new Set(halves)), joined[i]];
    }
  });

  if (!looksLikeTag(lines, frame)) {
    return lines;
  }
  const distant = await ocr.detect(frame, {pixels: DISTANT_PIXELS});
  return withLargePrint(
    lines,
    await read(distant.filter(quad => mayAddDigits(quad, lines, frame))),
  );
};

/** Finds a frame's lines and reads them well enough for prices. */
export const findLines = async (ocr, frame, options) => {
  const found = await readLines(ocr, frame, await ocr.detect(frame), options);
  const lines = await mendLines(ocr, frame, found, options);
  return lines.filter(({text, script}) => text.trim() || script);
};
