import {boxAround} from '../../ocr/quads.js';
import {findPrices, linesFromText} from '../index.js';

const SIZE = 20;

/** A line of fixed-width characters with its top left corner at x, y. */
export const at = (text, x, y, size = SIZE) => {
  const [line] = linesFromText(text);
  const right = x + (line.chars.length * size) / 2;
  const quad = [
    [x, y],
    [right, y],
    [right, y + size],
    [x, y + size],
  ];
  return {...line, quad, box: boxAround(quad)};
};

/** Lays out a drawing of a page, in which two or more spaces part the lines of a row. */
export const drawn = drawing =>
  drawing
    .split('\n')
    .flatMap((row, y) =>
      [...row.matchAll(/\S+(?: \S+)*/g)].map(({0: text, index}) =>
        at(text, (index * SIZE) / 2, y * SIZE * 1.3),
      ),
    );

export const turnedBy = (degrees, lines) => {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return lines.map(line => {
    const quad = line.quad.map(([x, y]) => [
      2000 + x * cos - y * sin,
      2000 + x * sin + y * cos,
    ]);
    return {...line, quad, box: boxAround(quad)};
  });
};

export const doubting = (line, index, doubt) => ({
  ...line,
  chars: line.chars.map((char, i) =>
    i === index ? {...char, ...doubt} : char,
  ),
});

export const itemsOf = (page, currency, premium = true) =>
  findPrices(typeof page === 'string' ? linesFromText(page) : page, {
    currency,
    premium,
  }).items;

export const amountsOf = (...args) =>
  itemsOf(...args).map(({amount}) => amount);

export const labelsOf = (...args) => itemsOf(...args).map(({label}) => label);
