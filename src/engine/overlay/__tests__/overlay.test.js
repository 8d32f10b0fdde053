import fc from 'fast-check';
import {boxMapper, regionAround, sharedArea} from '../boxes.js';
import {chipSides, placeTags} from '../placeTags.js';

const bounds = {x: 0, y: 0, width: 390, height: 600};
const tagFor = (box, id) => ({
  id,
  box,
  sides: ['right', 'left', 'above', 'below'],
  forms: [
    {width: 120, height: 26},
    {width: 50, height: 18},
  ],
});
const place = (boxes, previous) =>
  placeTags(boxes.map(tagFor), {bounds, keepClear: boxes, previous});

test.each([
  [
    'cover',
    {width: 1200, height: 600},
    {x: 150, y: 300, width: 100, height: 50},
  ],
  [
    'cover',
    {width: 600, height: 2400},
    {x: 150, y: 300, width: 50, height: 25},
  ],
  [
    'contain',
    {width: 1200, height: 600},
    {x: 150, y: 300, width: 25, height: 12.5},
  ],
])(
  '%s keeps the centre of a %j frame at the centre',
  (fit, frame, expected) => {
    const box = {
      x: frame.width / 2,
      y: frame.height / 2,
      width: 100,
      height: 50,
    };
    expect(boxMapper(frame, {width: 300, height: 600}, fit)(box)).toEqual(
      expected,
    );
  },
);

test('tags stay in view and cover neither each other nor the middle of any price', () => {
  const box = fc.record({
    x: fc.nat(350),
    y: fc.nat(570),
    width: fc.integer({min: 20, max: 200}),
    height: fc.integer({min: 10, max: 80}),
  });
  fc.assert(
    fc.property(fc.array(box, {maxLength: 30}), boxes => {
      const rects = [...place(boxes).values()].map(tag => tag.rect);
      const cores = boxes.map(({x, y, width, height}) => ({
        x: x + width * 0.15,
        y: y + height * 0.15,
        width: width * 0.7,
        height: height * 0.7,
      }));
      rects.forEach((rect, index) => {
        expect(sharedArea(rect, bounds)).toBeCloseTo(rect.width * rect.height);
        const others = [...rects.slice(0, index), ...cores];
        expect(others.filter(other => sharedArea(rect, other) > 0)).toEqual([]);
      });
    }),
    {seed: 3, numRuns: 200},
  );
});

test('every price of a tight column gets a tag', () => {
  const column = Array.from({length: 20}, (_, row) => ({
    x: 300,
    y: 40 + row * 20,
    width: 40,
    height: 16,
  }));
  expect(place(column).size).toBe(20);
});

test('a tag keeps its side while the price moves', () => {
  const atEdge = place([{x: 320, y: 300, width: 60, height: 30}]);
  expect(atEdge.get(0).side).toBe('left');
  const moved = [{x: 160, y: 300, width: 60, height: 30}];
  expect(place(moved).get(0).side).toBe('right');
  expect(place(moved, atEdge).get(0).side).toBe('left');
});

test('the region around the text fills the view', () => {
  const text = {x: 480, y: 280, width: 40, height: 40};
  const region = regionAround([text], {width: 1000, height: 1000});
  expect(boxMapper(region, {width: 400, height: 400}, 'contain')(text)).toEqual(
    {x: 160, y: 160, width: 80, height: 80},
  );
});

test('among many prices, a chip with no room on its own row is left out', () => {
  const box = {x: 20, y: 300, width: 350, height: 30};
  const sideWith = few =>
    placeTags([{...tagFor(box, 0), sides: chipSides(box, {few})}], {
      bounds,
      keepClear: [box],
    }).get(0)?.side;
  expect(sideWith(true)).toBe('below');
  expect(sideWith(false)).toBeUndefined();
});

test('the edge of the view never pushes a tag onto its own price', () => {
  expect(place([{x: 212, y: 300, width: 60, height: 30}]).get(0).side).toBe(
    'left',
  );
});
