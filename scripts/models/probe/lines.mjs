// Makes up lines as tags and menus print them. A part is {text, kind} plus typeset's options.
import {SIGNS} from '../../../src/engine/ocr/glyphKinds.js';
import {packageData} from '../../lib/files.mjs';

const wordsOf = (locales, pattern) => {
  const names = locales.map(locale =>
    JSON.stringify(
      Object.values(
        packageData(`cldr-numbers-full/main/${locale}/currencies.json`).main[
          locale
        ].numbers.currencies,
      ).map(({displayName}) => displayName),
    ),
  );
  const isSign = word =>
    Object.keys(SIGNS).some(sign => word.toLowerCase().includes(sign));
  return [...new Set(names.join().match(pattern))].filter(
    word => !isSign(word),
  );
};

const HAN = [
  ...wordsOf(['zh', 'zh-Hant', 'ja'], /\p{sc=Han}{1,5}/gu),
  ...'大 中 小 合計 税込 定食 牛肉麵 水煮鱼 炒飯 天丼 刺身 五香 一人前 各 二 三 千 八百 品 個 份 斤 例 半 生 小炒肉'
    .split(' ')
    .flatMap(word => Array(12).fill(word)),
];
const COUNTERS = '인 인분 개 월 일 병 잔 명 번 천 만'.split(' ');
const LATIN = wordsOf(
  ['en', 'de', 'fr', 'es', 'vi', 'tr', 'pl'],
  /\p{sc=Latin}+/gu,
);
const FOREIGN = [
  ['kana', wordsOf(['ja'], /[ァ-ヶー]{1,6}/gu)],
  ['thai', wordsOf(['th'], /[ก-ฺเ-๎]{2,12}/gu)],
  ['hangul', wordsOf(['ko'], /\p{sc=Hangul}+/gu)],
  ['cyrillic', wordsOf(['ru', 'uk', 'bg'], /\p{sc=Cyrillic}+/gu)],
  ['arabic', wordsOf(['ar', 'fa'], /\p{sc=Arabic}+/gu)],
  ['devanagari', wordsOf(['hi'], /\p{sc=Devanagari}+/gu)],
  ['other', wordsOf(['ka'], /\p{sc=Georgian}+/gu)],
  [
    'other',
    wordsOf(
      ['he', 'hy', 'km', 'lo'],
      /[\u0531-\u05ea\u0e81-\u0ecd\u1780-\u17d3]{2,10}/gu,
    ),
  ],
];
const ZEROS = {thai: 0xe50, arabic: 0x660, devanagari: 0x966};
const OTHER_PREFIXES =
  '$ $ $ € € £ ¥ B B 8 8 8 S R Rp RM W P # No. x @ ( - 3 6 2 7 & § ß'.split(
    ' ',
  );
const OTHER_SUFFIXES =
  '€ € $ 円 円 元 B B 8 8 0 P p e g kg ml K k đ ₫ kr % % % ℮ @ ,- .- /kg ¢ ) zł Baht THB A T 6 9 2'.split(
    ' ',
  );
const SUFFIX_SHARE = {'฿': 0.35, '₩': 0.1, '₹': 0.05, '₾': 0.8, '₴': 0.8};

export const createLineMaker = dice => {
  const {between, whole, chance, pick} = dice;
  const repeat = (count, make) => Array.from({length: count}, make);
  const digits = count =>
    repeat(count, () => pick('00001234567888899')).join('');
  const lead = count => pick('12345678889') + digits(count - 1);
  const plain = (text, more) => ({text, kind: 'plain', ...more});
  const number = () =>
    pick([
      () => lead(whole(1, 4)),
      () => lead(whole(2, 3)),
      () => lead(whole(1, 3)) + pick('.,') + digits(2),
      () => lead(whole(1, 2)) + pick(',,. ') + digits(1) + '00',
    ])();

  const word = ([kind, words]) => {
    let text = pick(words);
    if (kind === 'kana' && chance(0.5)) {
      text = text.replace(/[ァ-ン]/g, char =>
        String.fromCharCode(char.charCodeAt(0) - 0x60),
      );
    } else if (kind === 'hangul' && chance(0.4)) {
      text = String.fromCharCode(
        ...repeat(
          whole(1, 4),
          () => 0xac00 + 28 * whole(0, 398) + pick([0, 0, 1, 4, 8, 16, 17, 21]),
        ),
      );
    } else if (kind === 'hangul' && chance(0.3)) {
      text = pick(COUNTERS);
    } else if (kind in ZEROS && chance(0.12)) {
      text = lead(whole(2, 4)).replace(/\d/g, digit =>
        String.fromCharCode(ZEROS[kind] + Number(digit)),
      );
    } else if (kind !== 'other' && chance(kind === 'plain' ? 0.5 : 0.35)) {
      text = text.toUpperCase();
    }
    return {text, kind, gap: between(0.1, 0.5)};
  };
  const anyScript = () =>
    chance(0.5) ? ['plain', chance(0.7) ? LATIN : HAN] : pick(FOREIGN);
  const spaced = ([first, ...rest]) => [
    {...first, gap: between(0.2, 0.9)},
    ...rest,
  ];
  const marker = (text, kind) => {
    const size = chance(0.55) ? 1 : between(0.45, 0.95);
    const raised = [...text].length === 1 && kind !== '원' && chance(0.35);
    return {text, kind, size, rise: raised ? 0.7 * (1 - size) : 0};
  };
  const beside = (first, second) => [
    first,
    {...second, gap: chance(0.65) ? 0 : between(0, 0.35)},
  ];

  const signedPrice = sign => {
    const parts = [
      marker(sign === 'руб' && chance(0.3) ? 'РУБ' : sign, sign),
      plain(number()),
    ];
    return beside(
      ...(chance(SUFFIX_SHARE[sign] ?? 1) ? parts.reverse() : parts),
    );
  };
  const otherPrice = () => {
    const decoy = text =>
      /\d/.test(text) ? plain(text) : marker(text, 'plain');
    return pick([
      () => [plain(number())],
      () => beside(decoy(pick(OTHER_PREFIXES)), plain(number())),
      () => beside(plain(number()), decoy(pick(OTHER_SUFFIXES))),
    ])();
  };
  const smallCents = () => {
    const size = between(0.33, 0.76);
    const lowered = size < 0.62 && chance(0.25);
    const rise = lowered ? 0 : 0.71 * (1 - size) + between(-0.03, 0.06);
    return [
      ...(chance(0.3) ? [marker(pick('$$€£'), 'plain')] : []),
      plain(lead(whole(1, 3)) + (chance(0.12) ? pick('.,') : '')),
      {text: digits(2), kind: 'small', size, rise, gap: between(0, 0.12)},
      ...(chance(0.15) ? [plain(pick('€*'), {size, rise})] : []),
      ...(!lowered && chance(0.3)
        ? [
            plain(pick(['kr', 'Kr', '€', '/kg', 'ea']), {
              size: 0.8 * (1 - size) * between(0.5, 1),
              gap: -size,
            }),
          ]
        : []),
    ];
  };
  const smallBefore = () => [
    {text: lead(3), kind: 'small', size: between(0.4, 0.6)},
    plain(pick(['g', 'ml', '', '/']), {size: 0.5}),
    plain(number(), {gap: between(0.1, 0.4)}),
  ];
  const labelled = (price, script) =>
    chance(0.65)
      ? price
      : [
          word(script),
          ...(chance(0.2) ? [plain('.'.repeat(whole(2, 8)))] : []),
          ...spaced(price),
        ];
  const signedLine = sign => {
    const own = FOREIGN.find(([kind]) => kind === SIGNS[sign].script);
    const price = chance(0.05) ? [{text: sign, kind: sign}] : signedPrice(sign);
    const tail = chance(0.12)
      ? [plain(pick(['/', '.', ')', '.-'])), word(own)]
      : [];
    return [...labelled(price, chance(0.6) ? own : anyScript()), ...tail];
  };
  const phrase = () => {
    const script = anyScript();
    const parts = repeat(whole(1, 2), () => word(script));
    if (chance(0.12)) {
      return [
        parts[0],
        plain(`(${lead(1)}`),
        {...word(script), gap: 0},
        plain(')'),
      ];
    }
    return chance(0.3)
      ? [
          ...parts,
          ...spaced([plain(lead(whole(1, 3)))]),
          {...word(script), gap: between(0, 0.3)},
        ]
      : parts;
  };
  const code = () => [
    plain(repeat(whole(1, 3), () => digits(whole(1, 4))).join(pick('-/:. '))),
  ];
  const column = () =>
    repeat(whole(1, 2), () =>
      pick([
        () => pick(HAN),
        () => word(FOREIGN[0]).text,
        () => `${lead(whole(3, 4))}円`,
        () => `${repeat(3, () => pick('〇〇一二三四五六七八九')).join('')}円`,
      ])(),
    ).map(text => ({text, kind: 'stacked', stacked: true}));

  const recipes = [
    [12, () => signedLine('฿')],
    [22, () => signedLine(pick(Object.keys(SIGNS)))],
    [22, () => labelled(otherPrice(), anyScript())],
    [13, smallCents],
    [2, smallBefore],
    [5, code],
    [4, () => [plain(lead(3))]],
    [28, phrase],
    [4, column],
  ].flatMap(([share, make]) => repeat(share, () => make));
  return () => pick(recipes)();
};
