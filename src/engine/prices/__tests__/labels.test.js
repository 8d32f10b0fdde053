import {findPrices, linesFromText, relabelPrices} from '../index.js';
import {at, drawn, itemsOf, labelsOf, turnedBy} from './pages.js';

describe("from the price's own line, in the free tier", () => {
  test.each([
    ['Onion soup ........ €6,50', ['Onion soup']],
    ['€6,50 Onion soup', ['Onion soup']],
    ['Steak (250 g), grilled 24,00 €', ['Steak (250 g), grilled']],
    ['Tea 2,50 Coffee 3,00', ['Tea', 'Coffee']],
    ['Latte small 3,00 large 4,00', ['Latte small', 'Latte large']],
    ['Tomatoes 2,99 €/kg', ['Tomatoes']],
    ['\ufffd\ufffd\ufffd 4,00', [null]],
    ['4,00 €', [null]],
    ['4,00 € (no refills)', [null]],
  ])('%s', (text, expected) => {
    expect(labelsOf(text, 'EUR', false)).toEqual(expected);
  });
});

test('a Thai word keeps a last letter that also stands for baht', () => {
  expect(labelsOf('หมูสับ 120 บาท', 'THB')).toEqual(['หมูสับ']);
});

describe('across the page', () => {
  const menu = drawn(`
    Starters                          Mains
    Onion soup   .....    6,50        Roast duck           19,00
    Smoked trout with horseradish,    Risotto      12,00   16,00
    apple and rye         9,50
    Olives                4,00
    green and black, with herbs`);

  test.each([0, -12, 90])(
    'premium follows leaders, columns and wrapped lines at %i°',
    degrees => {
      expect(labelsOf(turnedBy(degrees, menu), 'EUR')).toEqual([
        'Onion soup',
        'Roast duck',
        'Risotto',
        'Risotto',
        'Smoked trout with horseradish, apple and rye',
        'Olives',
      ]);
    },
  );

  test('premium names the lines that it used', () => {
    const {labelLines} = itemsOf(menu, 'EUR')[4];
    expect(labelLines.map(index => menu[index].text)).toEqual([
      'Smoked trout with horseradish,',
      'apple and rye',
    ]);
  });

  test('the free tier links nothing', () => {
    expect(new Set(labelsOf(menu, 'EUR', false))).toEqual(new Set([null]));
  });

  test('vertical Japanese has the name above the price', () => {
    const strips = drawn(`
      えび天    二〇〇
      いか天    一五〇
      かき揚    三〇〇`);
    const vertical = turnedBy(90, strips).map(line => ({
      ...line,
      vertical: true,
    }));
    expect(itemsOf(vertical, 'JPY')).toMatchObject([
      {label: 'えび天', amount: 200},
      {label: 'いか天', amount: 150},
      {label: 'かき揚', amount: 300},
    ]);
  });

  test('a tag is named by its product, not by a caption or a code', () => {
    const tag = [
      at('Peanut butter', 0, 0),
      at('UNIT PRICE', 0, 26, 12),
      at('$4.29', 0, 40, 60),
      at('0051500255162', 0, 104, 12),
    ];
    expect(labelsOf(tag, 'USD')).toEqual(['Peanut butter']);
  });
});

test('relabelling keeps the prices and takes the better reading of the words', () => {
  const first = [
    at('Cafe creme 3,50', 0, 0),
    at('The vert', 0, 30),
    at('2,80', 110, 30),
  ];
  const better = [at('Café crème 3,50', 0, 0), at('Thé vert', 0, 30), first[2]];
  const items = itemsOf(first, 'EUR');
  expect(relabelPrices(items, better, {premium: true})).toEqual([
    {...items[0], label: 'Café crème'},
    {...items[1], label: 'Thé vert'},
  ]);
});

test('a count inside a name stays in the label', () => {
  const {items} = findPrices(linesFromText('海老フライ2尾定食 680円'), {
    currency: 'JPY',
    premium: false,
  });
  expect(items).toMatchObject([{label: '海老フライ2尾定食', qualifiers: []}]);
});
