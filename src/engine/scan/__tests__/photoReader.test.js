import {createNodeOcr} from '../../../../scripts/lib/nodeOcr.mjs';
import {paper, pictureOf} from '../../../../scripts/scenes/film.mjs';
import {readPhoto} from '../photoReader.js';

const DISHES = [
  ['ざるそば', 850],
  ['焼き鳥', 480],
  ['生ビール', 600],
];

let ocr, frame;
beforeAll(async () => {
  ocr = await createNodeOcr();
  const texts = DISHES.flatMap(([name, amount], i) => {
    const row = {font: 'mincho', y: 120 + 90 * i, size: 40};
    return [
      {...row, text: name, x: 50},
      {...row, text: `${amount}円`, x: 590, anchor: 'end'},
    ];
  });
  frame = await pictureOf(paper(texts, {width: 640, height: 800}));
});

test('gives the prices first, then the same prices with their labels', async () => {
  const onPrices = jest.fn();
  const page = await readPhoto(ocr, frame, {
    currency: 'JPY',
    premium: true,
    onPrices,
  });
  expect(page.items.map(({label, amount}) => [label, amount])).toEqual(DISHES);

  const withoutLabels = ({items}) =>
    items.map(item => ({...item, label: null, labelLines: []}));
  expect(onPrices).toHaveBeenCalledTimes(1);
  expect(withoutLabels(onPrices.mock.calls[0][0])).toEqual(withoutLabels(page));
});

test('two photos at once read as they do alone', async () => {
  const read = () => readPhoto(ocr, frame, {currency: 'JPY', premium: false});
  const alone = await read();
  expect(await Promise.all([read(), read()])).toEqual([alone, alone]);
});
