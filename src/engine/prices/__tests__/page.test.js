import {findPrices, linesFromText} from '../index.js';
import {amountsOf, at, doubting, drawn, itemsOf, turnedBy} from './pages.js';

const MENU = drawn(`
  Baan Suan, since 1998
  Open 10.30-21.30   Tel 053 123 456

  11   Spring rolls      6 pcs     90
  12   Papaya salad                70
  13   Green curry       350 g    140
  14   Steamed fish               320
  15   Rice                        20

  Table                             7`);

describe('plain numbers', () => {
  test.each([0, 9, -20, 90, 180, 270])(
    'are told apart on a menu turned by %i°',
    degrees => {
      expect(amountsOf(turnedBy(degrees, MENU), 'THB')).toEqual([
        90, 70, 140, 320, 20,
      ]);
    },
  );

  test('are judged alike in both tiers', () => {
    expect(amountsOf(MENU, 'THB', false)).toEqual(amountsOf(MENU, 'THB', true));
  });

  test('need no label to have been read', () => {
    const unread = MENU.map(line =>
      /\d|Table/.test(line.text)
        ? line
        : {...line, text: '', chars: [], confidence: 0},
    );
    expect(amountsOf(unread, 'THB')).toEqual(amountsOf(MENU, 'THB'));
  });

  test.each([
    [
      'sizes',
      'INR',
      `
      Dal          120    200
      Paneer       160    280
      Biryani      180    320`,
      [120, 200, 160, 280, 180, 320],
    ],
    [
      'vintages',
      'EUR',
      `
      Barolo       2017     68
      Chianti      2021     29
      Soave        2022     24`,
      [68, 29, 24],
    ],
    [
      'weights before signed prices',
      'RUB',
      `
      Borsch       300     390 ₽
      Pelmeni      250     450 ₽
      Blini        180     290 ₽`,
      [390, 450, 290],
    ],
    [
      'weights under a heading',
      'CZK',
      `
                   gr
      Gulas        150     189
      Rizek        200     215
      Kachna       300     289`,
      [189, 215, 289],
    ],
    [
      'two columns of dishes',
      'TWD',
      `
      1   Noodles     60     4   Beef soup    150
      2   Dumplings   70     5   Tofu          30
      3   Rice        15     6   Greens        40`,
      [60, 150, 70, 30, 15, 40],
    ],
    [
      'dish numbers by section',
      'EUR',
      `
      7.8 Salmon roll       € 8,00
      7.9 Tuna roll         € 9,00
      7.10 Eel roll        € 10,00
      7.11 Crab roll        € 9,50`,
      [8, 9, 10, 9.5],
    ],
    [
      'weights in a script that could not be read',
      'UAH',
      `
      ~~~~~~ 250 ~         145
      ~~~~ 350 ~           120
      ~~5~~~ 200 ~~        135`.replace(/~/g, '\ufffd'),
      [145, 120, 135],
    ],
    [
      'a word misread as a sign',
      'KRW',
      `
      Steak (2원)     44,500원
      Salad (2원)     31,900원`,
      [44500, 31900],
    ],
    [
      'whole prices among ones with cents',
      'USD',
      `
      Soup         6.50
      Salad           9
      Burger      12.50`,
      [6.5, 9, 12.5],
    ],
    [
      'dish codes that look like a sign',
      'THB',
      `
      B12    Fried rice      60
      B15    Noodle soup     70
      B21    Omelette        50`,
      [60, 70, 50],
    ],
    [
      'prices under pictures',
      'TWD',
      `
      Mango ice       Taro ice       Milk tea       Red bean
         180            160             90             120`,
      [180, 160, 90, 120],
    ],
  ])('in a table with %s', (_, currency, drawing, expected) => {
    expect(amountsOf(drawn(drawing), currency)).toEqual(expected);
  });

  test('on a tag are the large ones', () => {
    const tag = [
      at('Green tea', 0, 0),
      at('4417', 0, 30, 12),
      at('12', 80, 30, 12),
      at('298', 120, 40, 70),
      at('Shizuoka', 0, 110),
    ];
    expect(amountsOf(tag, 'JPY')).toEqual([298]);
  });

  test('on a sign that lost a point are a marked guess', () => {
    const sign = [
      at('Petrol', 0, 15),
      at('2149', 100, 0, 50),
      at('Diesel', 0, 75),
      at('19.89', 100, 60, 50),
    ];
    expect(itemsOf(sign, 'NOK')[0]).toMatchObject({
      amount: 21.49,
      guess: {reason: 'cents', alternative: 2149},
    });
  });
});

describe('a receipt', () => {
  test('gives its amounts and none of its other numbers', () => {
    const receipt = drawn(`
      Corner Shop, 14 Mill Lane
      12/03/2026 18.42    Till 3
      Item         Qty     Price    Amount
      Milk        2.00      1.15      2.30
      Bread       1.00      1.80      1.80
      Total                           4.10
      VAT 20.00%                      0.68
      Items                              3
      Your number                      154`);
    expect(amountsOf(receipt, 'GBP')).toEqual([1.15, 2.3, 1.8, 1.8, 4.1, 0.68]);
  });

  test('with no headings shows its quantities by their product', () => {
    const receipt = drawn(`
      Pho        2.000     45.000     90.000
      Tra da     1.000      5.000      5.000
      Total                           95.000`);
    expect(amountsOf(receipt, 'VND')).toEqual([
      45000, 90000, 5000, 5000, 95000,
    ]);
  });

  test('gives no amount where a price ran into its count', () => {
    expect(amountsOf('¥1502個 ¥300', 'JPY')).toEqual([300]);
  });
});

test('a signed price that lost its point in a column of cents is a marked guess', () => {
  expect(
    itemsOf('Pasta 12.50€\nPizza 1450€\nSalad 9.90€\nSteak 18.00€', 'EUR')[1],
  ).toMatchObject({
    amount: 14.5,
    guess: {reason: 'cents', alternative: 1450},
  });
});

describe('an unsure digit', () => {
  const price = at('$13.50', 0, 0);

  test('makes a guess with the runner-up reading', () => {
    expect(
      itemsOf([doubting(price, 2, {confidence: 0.7, alternative: '8'})], 'USD'),
    ).toMatchObject([
      {
        amount: 13.5,
        confidence: 0.7,
        guess: {reason: 'digit', alternative: 18.5},
      },
    ]);
  });

  test('hides the price when it is too unsure', () => {
    expect(itemsOf([doubting(price, 2, {confidence: 0.4})], 'USD')).toEqual([]);
  });
});

describe('a split price', () => {
  const tag = [
    at('Olive oil', 0, 0),
    at('$', 0, 40, 30),
    at('199', 18, 40, 80),
    at('99', 142, 42, 36),
  ];

  test.each([0, 15, 90])('is merged in premium at %i°', degrees => {
    expect(itemsOf(turnedBy(degrees, tag), 'USD')).toMatchObject([
      {
        amount: 199.99,
        priceText: '$199⁹⁹',
        incomplete: false,
        label: 'Olive oil',
      },
    ]);
  });

  test('is boxed as a whole', () => {
    expect(itemsOf(tag, 'USD')[0].box).toEqual({
      x: 0,
      y: 40,
      width: 178,
      height: 80,
    });
  });

  test('is one incomplete item in the free tier', () => {
    expect(itemsOf(tag, 'USD', false)).toMatchObject([
      {amount: 199, priceText: '$199', incomplete: true},
    ]);
  });

  test.each([true, false])(
    'keeps the currency of a sign that stands apart (premium: %s)',
    premium => {
      expect(
        itemsOf([at('15', 0, 0, 60), at('€', 66, 0, 40)], 'THB', premium),
      ).toMatchObject([{amount: 15, currency: 'EUR'}]);
    },
  );

  test('takes small thousands', () => {
    expect(
      amountsOf([at('25', 0, 0, 80), at('.500', 82, 0, 30)], 'IDR'),
    ).toEqual([25500]);
  });

  test('is not made with a small weight or percentage', () => {
    expect(
      amountsOf([at('€12', 0, 0, 80), at('50 g', 125, 0, 30)], 'EUR'),
    ).toEqual([12]);
    expect(
      amountsOf([at('€12', 0, 0, 80), at('20%', 125, 0, 30)], 'EUR'),
    ).toEqual([12]);
  });

  test('is not shown as its cents when the whole part was missed', () => {
    const rest = [
      at('Kefir', 0, 0),
      at('Fresh', 0, 30),
      at('59', 200, 0, 50),
      at('1 l = 77,59', 0, 70),
    ];
    expect(amountsOf(rest, 'RUB')).toEqual([77.59]);
  });
});

describe("the page's currency", () => {
  const read = (text, currency) =>
    findPrices(linesFromText(text), {currency, premium: false});

  test('is offered when the signs agree on another, which unsigned prices then take', () => {
    expect(read('Soup €4,50\nSalad €7,00\nBread 2,50', 'THB')).toMatchObject({
      pageCurrency: 'EUR',
      items: [
        {currency: 'EUR'},
        {currency: 'EUR'},
        {currency: 'EUR', explicit: false},
      ],
    });
  });

  test('is that of a signed total which the unsigned prices add up to', () => {
    const receipt = total =>
      read(`Rösti 21.50\nSalat 8.00\nKaffee 4.20\nTotal ${total}`, 'USD');
    expect(receipt('CHF 33.70').items.map(({currency}) => currency)).toEqual(
      Array(4).fill('CHF'),
    );
    expect(receipt('EUR 29.10').pageCurrency).toBeNull();
  });

  test.each([
    ['its own', 'Soup ฿90\nRice ฿20'],
    ['no', 'Soup 90\nRice 20'],
    ['both', 'Soup ฿90 / $3\nRice ฿35 / $1'],
    ['a second', 'Soup 120 (€3)\nRice 40 (€1)'],
  ])('is not offered on a page with %s sign', (_, text) => {
    expect(read(text, 'THB').pageCurrency).toBeNull();
  });

  test('outweighs one odd sign in a column', () => {
    const {items} = read(
      'Adana 250₺\nUrfaa 240₺\nBeyti 280£\nKanat 220₺',
      'TRY',
    );
    expect(items.map(({currency}) => currency)).toEqual([
      'TRY',
      'TRY',
      'TRY',
      'TRY',
    ]);
  });
});

test('an item boxes its price and not its label', () => {
  expect(itemsOf([at('Soup ฿90', 100, 50)], 'THB')).toMatchObject([
    {
      priceText: '฿90',
      lineIndex: 0,
      box: {x: 150, y: 50, width: 30, height: 20},
    },
  ]);
});

test('an empty page has no prices', () => {
  expect(findPrices([], {currency: 'EUR', premium: true})).toEqual({
    items: [],
    pageCurrency: null,
  });
});
