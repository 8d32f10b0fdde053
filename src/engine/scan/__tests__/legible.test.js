import {findPrices, linesFromText} from '../../prices/index.js';
import {legiblePart} from '../legible.js';

const read = rows => {
  const lines = linesFromText(rows.map(([text]) => text).join('\n')).map(
    (line, index) => ({
      ...line,
      confidence: rows[index][1],
      unreadable: line.text.includes('\ufffd'),
    }),
  );
  return legiblePart({
    lines,
    ...findPrices(lines, {currency: 'RUB', premium: false}),
  });
};

test('a page in a script without a model keeps its prices and only its sure words', () => {
  const {unreadable, lines, items} = read([
    ['MeHIO', 0.84],
    ['\ufffd\ufffd\ufffd TECTE', 0.3],
    ['\ufffd\ufffd coycoM 328 ₽', 0.6],
    ['Caesar salad 589 ₽', 0.99],
  ]);
  expect(unreadable).toBe(true);
  expect(lines).toMatchObject([{text: 'Caesar salad 589 ₽', index: 3}]);
  expect(items).toMatchObject([
    {amount: 328, label: null},
    {amount: 589, label: 'Caesar salad'},
  ]);
});

test('any other page loses only its noise', () => {
  const {unreadable, lines} = read([
    ['Daily soup', 0.7],
    ['电他', 0.3],
  ]);
  expect(unreadable).toBe(false);
  expect(lines).toMatchObject([{text: 'Daily soup'}]);
});

test('a price is quoted without the glyphs that could not be read', () => {
  const lines = linesFromText('328 \ufffd');
  const item = {priceText: lines[0].text, lineIndex: 0, labelLines: []};
  expect(legiblePart({lines, items: [item]}).items[0].priceText).toBe('328');
});
