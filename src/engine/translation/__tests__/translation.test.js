import fc from 'fast-check';
import {createNodeTranslator} from '../../../../scripts/lib/nodeTranslator.mjs';
import {LANGUAGES} from '../languages.js';

const translator = createNodeTranslator();
const translate = async (text, currency, to = 'en') =>
  (await translator.translate([text], {currency, to})).texts[0];

const expectEach = cases =>
  it.each(cases)('%s %s', async (currency, text, expected) => {
    expect(await translate(text, currency)).toBe(expected);
  });

describe('a dish says what it is, in English word order', () => {
  expectEach([
    ['JPY', '親子丼', 'Oyakodon (chicken and egg rice bowl)'],
    ['JPY', 'さばの味噌煮', 'Simmered mackerel in miso'],
    ['JPY', '鶏肉のカシューナッツ炒め', 'Stir-fried chicken with cashews'],
    ['JPY', 'まぐろ わさび抜き', 'Tuna without wasabi'],
    ['CNY', '腰果鸡丁', 'Diced chicken with cashews'],
    ['CNY', '炸排骨', 'Fried pork ribs'],
    ['TWD', '蝦仁蛋炒飯', 'Shrimp and egg fried rice'],
    ['TWD', '牛肉乾麵', 'Tossed beef noodles'],
    ['KRW', '고등어구이', 'Grilled mackerel'],
    ['THB', 'ไก่ผัดเม็ดมะม่วง', 'Stir-fried chicken with cashews'],
    ['THB', 'หมึกผัดไข่เค็ม', 'Stir-fried squid with salted egg'],
    ['THB', 'แกงเขียวหวานไก่', 'Chicken green curry'],
    ['VND', 'Rau muống xào tỏi', 'Stir-fried water spinach with garlic'],
    ['IDR', 'Udang saus tiram', 'Shrimp with oyster sauce'],
    [
      'EUR',
      'Pechuga de pollo con jamón y queso',
      'Chicken breast with ham and cheese',
    ],
    ['EUR', 'Steak au poivre', 'Steak with pepper'],
    [
      'EUR',
      'Tagliatelle ai porcini',
      'Tagliatelle pasta with porcini mushrooms',
    ],
    ['EUR', 'Sardinhas assadas', 'Roasted sardines'],
    ['RUB', 'Филе трески на пару', 'Steamed cod fillet'],
  ]);
});

describe('a dish has its usual meat unless another is named', () => {
  expectEach([
    ['JPY', '唐揚げ', 'Deep-fried chicken'],
    ['JPY', 'たこ唐揚げ', 'Deep-fried octopus'],
    ['JPY', '海老餃子', 'Shrimp gyoza (dumplings)'],
    ['JPY', 'しそ餃子', 'Shiso gyoza (pork dumplings)'],
    ['JPY', '海老とカルビ', 'Shrimp and beef short rib'],
    ['KRW', '돼지곰탕', 'Pork bone soup'],
    ['ARS', 'Milanesa', 'Breaded beef cutlet'],
    ['ARS', 'Milanesa de pollo', 'Breaded chicken cutlet'],
    ['EUR', 'Suprême de pintade', 'Guinea fowl breast'],
  ]);
});

describe('goods and receipt words are not food', () => {
  expectEach([
    ['JPY', 'フライパン', 'Frying pan'],
    ['JPY', 'ティッシュ', 'Tissues'],
    ['CNY', '香水', 'Perfume'],
    ['THB', 'น้ำยาล้างจาน', 'Detergent'],
    ['VND', 'Sữa tắm', 'Shower gel'],
    ['EUR', 'Eau de toilette', 'Perfume'],
    ['JPY', '落ち着いた雰囲気の店内', null],
  ]);
});

describe('small words leave no litter', () => {
  expectEach([
    ['THB', 'ไก่ย่างครึ่งตัว', 'Grilled half chicken'],
    ['THB', 'โค้กเย็นๆ', 'Iced cola'],
    ['THB', 'โกโก้เย็น', 'Iced chocolate drink'],
    ['JPY', 'じゃがバター塩辛のせ', 'Potato with butter and fermented squid'],
    ['JPY', '三角（ぼんじり）', 'Chicken tail'],
    ['JPY', 'ささみ -わさび添え-', 'Chicken tenderloin with wasabi'],
    ['BRL', 'Frango c/ arroz s/ cebola', 'Chicken with rice without onions'],
    ['CNY', '梅汁番茄', 'Tomatoes in plum sauce'],
  ]);
});

describe('endings and compounds', () => {
  expectEach([
    ['EUR', 'Tomatensuppe', 'Tomato soup'],
    ['EUR', 'Putenbruststreifen', 'Turkey breast strips'],
    ['EUR', 'Eis mit heißen Himbeeren', 'Ice cream with hot raspberry'],
    ['TRY', 'Çikolatalı pasta', 'Chocolate cake'],
    ['TRY', 'Patlıcan salatası', 'Eggplant salad'],
    ['RUB', 'Салат из говяжьей печени', 'Beef liver salad'],
  ]);
});

describe('lost accents and misread characters', () => {
  expectEach([
    ['VND', 'NUOC EP DUA HAU', 'Watermelon juice'],
    ['VND', 'Sinh tố dứa', 'Pineapple smoothie'],
    ['VND', 'Sinh tố dừa', 'Coconut smoothie'],
    ['VND', 'Com Chiên Håi Sån', 'Seafood fried rice'],
    ['THB', 'ขาวผัดกุง', 'Shrimp fried rice'],
    ['TRY', 'İŞKEMBE CORBASI', 'Tripe soup'],
    ['EUR', 'Carpaccio diManzo', 'Beef carpaccio'],
    ['EUR', 'Ensalada de p0llo', 'Chicken salad'],
    ['EUR', 'Ensalada de ceboila', 'Onion salad'],
    ['JPY', 'チキン力レ一', 'Chicken curry'],
    ['JPY', 'ハンハーガー', 'Burger'],
    ['JPY', 'マッツュルーム', 'Mushrooms'],
    ['JPY', 'ﾋﾞｰﾙ', 'Beer'],
    ['JPY', '烧鸟', 'Yakitori (grilled chicken skewers)'],
    ['KRW', '김 치 찌 개', 'Kimchi stew'],
  ]);
});

describe('prices, dish numbers and leaders are left out, and counts kept', () => {
  expectEach([
    ['EUR', '12. Sopa de ajo ........ 6,50 €', 'Garlic soup'],
    ['EUR', 'A12 Tomatensuppe (a, g) EUR 5,-', 'Tomato soup'],
    ['IDR', 'Ayam goreng Rp 25.000', 'Fried chicken'],
    ['JPY', '牛タン 6個 ¥1,200', 'Beef tongue (6 pieces)'],
    ['CNY', '清蒸鲈鱼……68元/斤', 'Steamed sea bass (per half kilo)'],
    ['RUB', 'Греческий салат 200 г 350 руб.', 'Greek salad'],
    ['CNY', '牛肉面 Beef noodles 28', 'Beef noodle soup'],
  ]);
});

describe('an unknown word stays visible and is not cut into foods', () => {
  expectEach([
    ['JPY', 'ザルツブルグ風チキン', 'Chicken [ザルツブルグ]'],
    ['EUR', 'Merluza Matarromera', 'Hake Matarromera'],
    ['RUB', 'Пиво Старый', 'Beer [Старый]'],
    ['JPY', '雪国ポークカレー', 'Pork curry [雪国]'],
    ['JPY', '鮪の幻造り', 'Tuna sashimi [幻]'],
    ['JPY', 'プルトマトヌ', null],
    ['JPY', 'ジャコット', null],
  ]);
});

describe('nothing is shown for what makes no sense', () => {
  expectEach([
    ['JPY', 'アルゴリズム', null],
    ['JPY', '焼音鳥', null],
    ['JPY', '今遇刃限定方了子', null],
    ['TWD', '地址：新北市新店區安民街309號', null],
    ['EUR', 'satralreas atiee Caiendis', null],
    ['EUR', 'constructor', null],
    ['EUR', 'LA MARTINE', null],
    ['VND', 'Đỗ Văn Lộng', null],
    ['VND', 'Trần Văn Bảo', null],
    ['EUR', '12,50 €', null],
  ]);

  it('refuses running text', async () => {
    expect(await translate('pollo con arroz, '.repeat(20), 'MXN')).toBeNull();
  });

  it('gives text or null for any input', () => {
    const letters = fc.constantFrom(
      ...'鶏のカレー焼きเก้าไข่김치 de,/&(12¥éßсуп',
    );
    return fc.assert(
      fc.asyncProperty(
        fc.oneof(
          fc.string({unit: letters, maxLength: 30}),
          fc.string({unit: 'binary'}),
        ),
        fc.constantFrom('JPY', 'THB', 'EUR', 'KRW', 'RUB'),
        fc.constantFrom('en', 'fr', 'zh'),
        async (text, currency, to) => {
          const result = await translate(text, currency, to);
          expect(result ?? 'none').toMatch(/^\S(?:.*\S)?$/);
          expect(result ?? '').not.toMatch(/undefined|\(e?s\)/);
        },
      ),
      {seed: 1, numRuns: 1000},
    );
  });
});

describe('other target languages', () => {
  it.each([
    ['es', 'ねぎま', 'Negima (brocheta de pollo y puerro)'],
    ['fr', '鮭の塩焼き', 'Saumon grillé'],
    ['zh', '鶏のカレー', '鸡肉咖喱'],
    ['zh-Hant', '鶏のカレー', '雞肉咖喱'],
    ['ko', 'まぐろ わさび抜き', '참치 와사비 없음'],
  ])('%s: %s', async (to, text, expected) => {
    expect(await translate(text, 'JPY', to)).toBe(expected);
  });

  it('translates English menus into every other language', async () => {
    for (const {code} of LANGUAGES.filter(({code: one}) => one !== 'en')) {
      const text = await translate(
        'Grilled chicken with rice $12',
        'USD',
        code,
      );
      expect(text).toEqual(expect.not.stringMatching(/chicken|rice/i));
      expect(text).not.toBeNull();
    }
  });
});
