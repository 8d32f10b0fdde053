import {createNodeTranslator} from '../../../../scripts/lib/nodeTranslator.mjs';
import {supportedLanguageOf} from '../languages.js';
import {createPageTranslator} from '../pageTranslator.js';

const withoutPacks = createPageTranslator(async () => null);

describe('with no pack yet, the right one is offered', () => {
  it.each([
    ['es', 'EUR', ['Gambas al ajillo 12,00', 'Tortilla de patatas 8,00']],
    ['pt', 'EUR', ['Caldo verde 3,50']],
    ['pt', 'EUR', ['Filetes de pescada']],
    ['pt', 'EUR', ['Pastel de nata']],
    ['es', 'EUR', ['Cookie con Nutella']],
    ['it', 'CHF', ['Spaghetti alle vongole 24.–']],
    ['fr', 'CHF', ['Filets de perche, frites 32.–']],
    ['de', 'EUR', ['Schweinshaxe mit Sauerkraut']],
    ['ja', 'EUR', ['焼き鳥定食 18 €', 'うどん 12 €']],
    ['zh', 'EUR', ['麻婆豆腐 12 €']],
    ['ja', 'JPY', ['刺身定食 1000円']],
    ['zh', 'TWD', ['日式の咖哩飯 120', '牛肉麵 150']],
    ['th', 'THB', ['ผัดไทย Pad Thai 60']],
    ['vi', 'VND', ['BUN CHA 50K']],
    [
      'es',
      'MXN',
      ['Tacos de pescado', 'Fish tacos', 'Sopa de lima', 'Lime soup'],
    ],
  ])('%s for %s %j', async (from, currency, texts) => {
    expect(
      await withoutPacks.translate(texts, {currency, to: 'en'}),
    ).toMatchObject({
      status: 'missing',
      from,
      missing: [from],
    });
  });
});

it.each([
  ['Greek', 'EUR', ['Μουσακάς 9,50']],
  ['Dutch', 'EUR', ['Kip met friet', 'Broodje kaas']],
  ['Swedish', 'SEK', ['Köttbullar med potatismos 145']],
  ['Ukrainian', 'UAH', ['Вареники з картоплею 120']],
  ['Georgian', 'GEL', ['ხაჭაპური 12']],
])('names %s as unsupported', async (fromName, currency, texts) => {
  expect(
    await withoutPacks.translate(texts, {currency, to: 'en'}),
  ).toMatchObject({
    status: 'unsupported',
    fromName,
  });
});

it.each([
  [
    'an English tag among misread Thai',
    'THB',
    ['wnwunalnu', 'Silk scarf', '฿380'],
  ],
  ['misread Cyrillic', 'RUB', ['MONOKO nacTepn3OBaHHOe', 'pe3 ca']],
  [
    'a repeated brand name',
    'GBP',
    ['MARMITE', 'MARMITE', 'MARMITE 200G', 'YEAST EXTRACT'],
  ],
  [
    'a row of stars read as characters',
    'AUD',
    ['本本本本本本本本本本本本本', 'BANANA', 'TOTAL CASH'],
  ],
  [
    'brand names beside unreadable text',
    'RUB',
    ['bola KIWI', '\ufffd'.repeat(60)],
  ],
  ['prices alone', 'JPY', ['¥380']],
  ['an empty page', 'JPY', []],
])('offers no pack for %s', async (_, currency, texts) => {
  expect(
    await withoutPacks.translate(texts, {currency, to: 'en'}),
  ).toMatchObject({
    status: 'same',
    texts: texts.map(() => null),
  });
});

it('translates both languages of a page, but not lines in the user’s own', async () => {
  const texts = ['味噌汁', 'Soupe de poisson', '鶏の唐揚げ', 'Poulet frit'];
  const {translate} = createNodeTranslator();
  expect((await translate(texts, {currency: 'EUR', to: 'en'})).texts).toEqual([
    'Miso soup',
    'Fish soup',
    'Karaage (fried chicken)',
    'Fried chicken',
  ]);
  expect((await translate(texts, {currency: 'EUR', to: 'fr'})).texts).toEqual([
    'Soupe de miso',
    null,
    'Karaage (poulet frit)',
    null,
  ]);
});

it('reads a pack again after a failure', async () => {
  const readPack = jest
    .fn(async () => null)
    .mockRejectedValueOnce(new Error('Busy'));
  const {translate} = createPageTranslator(readPack);
  const request = [['うどん'], {currency: 'JPY', to: 'en'}];
  await expect(translate(...request)).rejects.toThrow('Busy');
  expect((await translate(...request)).status).toBe('missing');
});

it.each([
  ['pt-BR', 'pt'],
  ['zh-Hans-HK', 'zh'],
  ['zh-TW', 'zh-Hant'],
  ['in_ID', 'id'],
  ['sv-SE', 'en'],
])('takes the device language %s as %s', (tag, code) => {
  expect(supportedLanguageOf(tag)).toBe(code);
});
