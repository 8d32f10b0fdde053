import {rowsOfColumns} from '../columns.js';
import {lineOf} from '../glyphs.js';
import {withLargePrint} from '../largePrint.js';
import {boxAround, turned} from '../quads.js';
import {isWhole, splitNumbers} from '../splitNumbers.js';

const lineAt = (
  text,
  [x, y, width, height],
  {vertical = false, confidence = 1} = {},
) => {
  const quad = [
    [x, y],
    [x + width, y],
    [x + width, y + height],
    [x, y + height],
  ];
  const glyphs = [...text].map((char, i) => ({
    char,
    confidence,
    step: 3 * i + 1,
  }));
  return lineOf(glyphs, {
    quad: turned(quad, vertical ? 1 : 0),
    steps: 3 * glyphs.length,
    vertical,
    model: 'tiny',
  });
};
const textsOf = lines => lines.map(({text}) => text);

describe('digits joined downward', () => {
  const column = (text, x) => lineAt(text, [x, 100, 12, 60], {vertical: true});

  test('become a level quad for each row, across all their columns', () => {
    const lines = [
      lineAt('BAGELS', [0, 100, 90, 20]),
      column('245', 200),
      column('998', 218),
      column('688', 230),
    ];
    const {quads, replaced} = rowsOfColumns(lines);
    expect([...replaced]).toEqual(lines.slice(1));
    expect(quads.map(quad => quad[0].map(Math.round))).toEqual([
      [197, 99],
      [197, 119],
      [197, 139],
    ]);
    expect(boxAround(quads[0]).width).toBeCloseTo(48);
  });

  test.each([
    ['vertical Japanese prices', [column('850円', 200), column('980円', 214)]],
    ['a lone column', [column('850', 200)]],
  ])('but not %s', (_, lines) => {
    expect(rowsOfColumns(lines).quads).toEqual([]);
  });
});

describe('a number cut in two', () => {
  const left = lineAt('139', [0, 0, 40, 20]);

  test('is read as one, and kept so only if a separator shows', () => {
    const [{halves, quad}] = splitNumbers([
      left,
      lineAt('44', [42, 1, 30, 20]),
    ]);
    expect(boxAround(quad)).toEqual({x: 0, y: 0, width: 72, height: 20});
    expect(
      ['139.44', '139 44', '139.4'].map(text => isWhole(halves, {text})),
    ).toEqual([true, false, false]);
  });

  test.each([
    ['raised cents', [42, 0, 20, 10]],
    ['the next column', [70, 0, 30, 20]],
  ])('is not joined to %s', (_, box) => {
    expect(splitNumbers([left, lineAt('44', box)])).toEqual([]);
  });
});

describe('large print seen from afar', () => {
  const near = [
    lineAt('Cream', [0, 0, 100, 20]),
    lineAt(',95€', [60, 40, 80, 40]),
  ];
  const whole = [0, 30, 150, 90];

  test('replaces a part of the same number', () => {
    expect(textsOf(withLargePrint(near, [lineAt('8,95€', whole)]))).toEqual([
      'Cream',
      '8,95€',
    ]);
  });

  test.each([
    ['is unsure', lineAt('8,95€', whole, {confidence: 0.7})],
    ['has no more digits', lineAt('95€', whole)],
  ])('changes nothing if it %s', (_, distant) => {
    expect(withLargePrint(near, [distant])).toEqual(near);
  });
});
