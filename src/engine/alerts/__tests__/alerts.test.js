import fc from 'fast-check';
import {findHits, isMet} from '../check.js';
import {
  daysMeeting,
  formatPercent,
  formatRateBeside,
  invertCondition,
  looksInverted,
  quickTargets,
  targetError,
} from '../target.js';

const pair = {id: 'p', from: 'USD', to: 'JPY'};
const sides = (target, rates) =>
  ['above', 'below'].map(direction => isMet({direction, target}, rates, pair));

test('reaching the target counts, where floating point would miss it', () => {
  expect(150.12 / 1.0008).not.toBe(150);
  expect(sides(150, {USD: 1.0008, JPY: 150.12})).toEqual([true, true]);
});

test('agrees with integer arithmetic at the target and one last digit off it', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 999999}),
      fc.integer({min: 1, max: 99999999}),
      fc.integer({min: -1, max: 1}),
      (from, target, offset) => {
        const rates = {
          USD: Number(`${from}e-4`),
          JPY: Number(`${from * target + offset}e-10`),
        };
        expect(sides(Number(`${target}e-6`), rates)).toEqual([
          offset >= 0,
          offset <= 0,
        ]);
      },
    ),
    {seed: 4, numRuns: 3000},
  );
});

test('a hit exactly on its target reports the target as its rate', () => {
  fc.assert(
    fc.property(
      fc.integer({min: 1, max: 999999}),
      fc.integer({min: 1, max: 99999999}),
      (from, digits) => {
        const target = Number(`${digits}e-6`);
        const rates = {
          USD: Number(`${from}e-4`),
          JPY: Number(`${from * digits}e-10`),
        };
        const alert = {
          pairId: 'p',
          state: 'active',
          direction: 'above',
          target,
        };
        expect(findHits([alert], [pair], rates)[0].rate).toBe(target);
      },
    ),
    {seed: 4, numRuns: 3000},
  );
});

test('only active alerts whose two rates are present can hit', () => {
  const alerts = ['active', 'paused', 'triggered'].map(state => ({
    id: state,
    pairId: 'p',
    direction: 'below',
    target: 200,
    state,
  }));
  expect(findHits(alerts, [pair], {USD: 2, JPY: 300})).toMatchObject([
    {id: 'active', rate: 150},
  ]);
  expect(findHits(alerts, [pair], {USD: 2})).toEqual([]);
  expect(findHits(alerts, [], {USD: 2, JPY: 300})).toEqual([]);
});

test.each([
  [0, 'zero'],
  [-1, 'zero'],
  [NaN, 'zero'],
  [1e-7, 'decimals'],
  [150.1234567, 'decimals'],
  [0.000001, null],
  [150.5, null],
])('a target of %d gives %s', (target, error) => {
  expect(targetError(target)).toBe(error);
});

test('a quick target is always valid and not yet met', () => {
  expect(quickTargets(150).map(({target}) => target)).toEqual([
    142.5, 147, 148.5, 151.5, 153, 157.5,
  ]);
  fc.assert(
    fc.property(fc.integer({min: -800, max: 700}), power => {
      const rate = 10 ** (power / 100);
      for (const quick of quickTargets(rate)) {
        expect(targetError(quick.target)).toBeNull();
        expect(isMet(quick, {USD: 1, JPY: rate}, pair)).toBe(false);
      }
    }),
    {seed: 4, numRuns: 500},
  );
});

test.each([
  [150, 0.0066, true],
  [0.0263, 38, true],
  [0.855, 1.17, true],
  [0.855, 0.9, false],
  [0.98, 1.02, false],
  [150, 15, false],
])(
  'at a rate of %d, a target of %d looks inverted: %s',
  (rate, target, inverted) => {
    expect(looksInverted(rate, target)).toBe(inverted);
  },
);

test('inverting a condition flips its direction', () => {
  expect(invertCondition({direction: 'above', target: 0.000033})).toEqual({
    direction: 'below',
    target: 30303,
  });
  expect(invertCondition({direction: 'below', target: null})).toEqual({
    direction: 'above',
    target: null,
  });
});

test.each([
  [151, 150, '151.00'],
  [150, 150, '150.00'],
  [150.1234, 150.123, '150.1234'],
  [149.9996, 150, '149.9996'],
  [20082.05, 20082, '20,082.1'],
])('%d beside a target of %d is shown as %s', (rate, target, shown) => {
  expect(formatRateBeside(rate, target)).toBe(shown);
});

test('a small move never reads as zero', () => {
  expect([-1.351, 0.0004, 25.4].map(percent => formatPercent(percent))).toEqual(
    ['1.35%', '0.0004%', '25%'],
  );
});

test('a past day exactly on the target counts', () => {
  const points = [{rate: 150.12 / 1.0008}, {rate: 151}];
  expect(daysMeeting(points, {direction: 'below', target: 150})).toHaveLength(
    1,
  );
});
