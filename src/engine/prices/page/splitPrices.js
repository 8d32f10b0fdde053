import {RAISED_DIGITS} from '../notation/lineText.js';
import {signAfter} from '../notation/signs.js';
import {unitAfter} from '../notation/units.js';

const LONGEST_PIECE = 12;

/** The sign that a line consists of, perhaps with a unit as in "kr/kg". */
export const loneSignOf = (text, habits) => {
  const sign = text.text.length <= LONGEST_PIECE && signAfter(text, 0, habits);
  return sign &&
    !sign.hint &&
    /^[ .:]*(?:\/\D*)?$/.test(text.text.slice(sign.end))
    ? sign
    : null;
};

const isLoneUnit = text =>
  text.text.length > 0 &&
  /^(?:%|[a-z]{2,4}|[gl])$/.test(text.text) &&
  unitAfter(text, 0)?.end === text.text.length;

const fitsBeside = (whole, piece) =>
  Math.abs(piece.middle - whole.middle) <
  0.6 * Math.max(whole.size, piece.size);

const gapAfter = (whole, piece) => (piece.left - whole.right) / whole.size;

const areCentsOf = (whole, piece, texts, habits) => {
  const pattern = habits.countsInThousands
    ? /^([.,]?) ?\d{3}(?!\d)/
    : /^([.,]?) ?\d\d(?![.,]?\d)/;
  const text = texts[piece.index];
  const match =
    (habits.digits > 0 || habits.countsInThousands) && pattern.exec(text.text);
  if (
    !match ||
    unitAfter(text, match[0].length) ||
    text.text.length > LONGEST_PIECE
  ) {
    return false;
  }
  const hasMark = match[1] || /[.,€]$/.test(texts[whole.index].text);
  const scale = piece.size / whole.size;
  const gap = gapAfter(whole, piece);
  return (
    fitsBeside(whole, piece) &&
    scale > 0.2 &&
    // Boxes that touch are two only because the digits differ in size, whatever the boxes say.
    scale < (hasMark || gap < 0 ? 1.4 : 0.8) &&
    gap < 0.6 &&
    gap > -0.5 &&
    piece.right > whole.right
  );
};

const borrowed = (text, role) => ({
  ...text,
  chars: text.chars.map(char => ({...char, role})),
});

const joined = pieces => ({
  text: pieces.map(piece => piece.text).join(''),
  folded: pieces.map(piece => piece.folded).join(''),
  chars: pieces.flatMap(piece => piece.chars),
});

const raised = text =>
  text.replace(
    /\d\d/,
    cents => RAISED_DIGITS[cents[0]] + RAISED_DIGITS[cents[1]],
  );

const POINT = {
  text: '.',
  folded: '.',
  chars: [{char: '', confidence: 1, role: 'cents'}],
};

const centsPieces = (whole, cents, habits) => {
  const hasMark = /[.,]$/.test(whole.text) || /^[.,]/.test(cents.text);
  if (habits.countsInThousands) {
    return [...(hasMark ? [] : [POINT]), borrowed(cents, 'cents')];
  }
  return [
    {
      ...borrowed(cents, 'cents'),
      text: raised(cents.text),
      folded: raised(cents.folded),
    },
  ];
};

/**
 * Joins to each number the cents, sign or unit that were found as lines of their own.
 * Gives a prepared text for each line, or null for a line that became part of another.
 * Borrowed chars have a `role`, and `pieces` lists {role, index} of the lines they came from.
 */
export const joinSplitPrices = (lines, texts, frameOf, habits) => {
  const results = [...texts];
  const signs = texts.map(text => loneSignOf(text, habits));
  texts.forEach((text, index) => {
    if (!results[index] || !/^[\d.,]|[\d⁰-⁹¹²³][.,€]?$/.test(text.text)) {
      return;
    }
    const frame = frameOf(lines[index]);
    const cell = frame.cells[index];
    const around = frame
      .around(cell, cell.size)
      .filter(other => results[other.index] === texts[other.index]);
    const cents =
      /(?:^|[^\d.,])(?:\d{1,3}[ .,])?\d{1,4}[.,€]?$/.test(text.text) &&
      !/[.,]\d\d?$/.test(text.text) &&
      around.find(other => areCentsOf(cell, other, texts, habits));
    const last = cents || cell;
    const touches = gap => gap > -0.7 && gap < 0.7;
    const leading =
      /^[\d.,]/.test(text.text) &&
      around.find(
        other =>
          signs[other.index] &&
          fitsBeside(cell, other) &&
          other.left < cell.left &&
          touches((cell.left - other.right) / cell.size),
      );
    const trailing =
      !leading &&
      /[\d⁰-⁹¹²³]$/.test(texts[last.index].text) &&
      around.find(
        other =>
          (signs[other.index] ||
            (!cents &&
              isLoneUnit(texts[other.index]) &&
              other.size > 0.6 * cell.size)) &&
          fitsBeside(cell, other) &&
          other.right > cell.right &&
          touches(gapAfter(cell, other)),
      );
    const pieces = [
      {role: 'sign', cell: leading},
      {role: 'cents', cell: cents},
      {role: 'sign', cell: trailing},
    ]
      .filter(piece => piece.cell)
      .map(piece => ({role: piece.role, index: piece.cell.index}));
    if (pieces.length) {
      results[index] = {
        ...joined([
          ...(leading ? [borrowed(texts[leading.index], 'sign')] : []),
          text,
          ...(cents ? centsPieces(text, texts[cents.index], habits) : []),
          ...(trailing ? [borrowed(texts[trailing.index], 'sign')] : []),
        ]),
        pieces,
      };
      pieces.forEach(piece => (results[piece.index] = null));
    }
  });
  return results;
};
