// Chinese, Japanese and Korean amounts: 八百, 三八〇, 1.2万, 1만 2천.
const countingFrom = (first, digits) =>
  Object.fromEntries([...digits].map((digit, i) => [digit, first + i]));

const DIGITS = {
  ...countingFrom(0, '〇一二三四五六七八九'),
  ...countingFrom(0, '零壱弐参'),
  ...countingFrom(1, '壹贰叁肆伍陆柒捌玖'),
  ...countingFrom(1, '일이삼사오육칠팔구'),
  ...{'○': 0, '◯': 0, O: 0, o: 0, 两: 2, 兩: 2},
};
const UNITS = {
  ...{
    十: 10,
    拾: 10,
    百: 100,
    佰: 100,
    仟: 1e3,
    千: 1e3,
    万: 1e4,
    萬: 1e4,
    億: 1e8,
    亿: 1e8,
  },
  ...{십: 10, 백: 100, 천: 1e3, 만: 1e4, 억: 1e8},
};
const MYRIAD = 1e4;

const UNIT = `[${Object.keys(UNITS).join('')}]`;
const DIGIT = '[〇一二三四五六七八九零两兩壱弐参壹贰叁肆伍陆柒捌玖]';
const FIGURES = '\\d{1,4}(?:[.,]\\d{1,3})?';

/** Figures with units, or a run of numerals in which a zero may be drawn as any ring. */
export const HAN_NUMERAL =
  `(?:${FIGURES}${UNIT}{1,2}(?: ?(?=${FIGURES}${UNIT}))?){1,4}(?:\\d,\\d{3}|\\d{1,4})?` +
  `|(?:[일이삼사오육칠팔구]?[십백천만] ?){1,5}(?=원)` +
  `|(?:${DIGIT}|${UNIT})(?:${DIGIT}|${UNIT}|[0○◯Oo]|[、,](?=${DIGIT}[〇0○五八]{2})){0,11}` +
  '|\\d{1,4}[〇○◯]{1,4}';

/** The value, or null for a run that spells none, such as 十百. */
export const readHanNumeral = numeral => {
  const figures = numeral
    .replace(/[ ,、]/g, '')
    .replace(/./g, sign => DIGITS[sign] ?? sign);
  let total = 0;
  let section = 0;
  let lastUnit = Infinity;
  for (const [part, count, unitSign] of figures.matchAll(
    /([\d.]*)([^\d.]?)/g,
  )) {
    const unit = UNITS[unitSign];
    if (unit >= MYRIAD) {
      total += (section + Number(count) || 1) * unit;
      section = 0;
    } else if (unit >= lastUnit) {
      return null;
    } else if (unit) {
      section += Number(count || 1) * unit;
    } else if (part) {
      // In speech the last unit is left out: 一百五 is 150 and 1万5 is 15,000.
      const isClipped = count.length === 1 && lastUnit !== Infinity;
      section += Number(count) * (isClipped ? lastUnit / 10 : 1);
    }
    lastUnit = unit ?? lastUnit;
  }
  return Math.round(total + section) || null;
};
