// More digits than this do not survive as a JavaScript number.
const MAX_DIGITS = 15;
const MAX_DECIMALS = 4;

const isGrouped = groups =>
  groups.length === 1 ||
  (/^[1-9]\d{0,2}$/.test(groups[0]) &&
    groups.at(-1).length === 3 &&
    // Western groups of three, or Indian groups of two before the last three.
    [3, 2].some(size =>
      groups.slice(1, -1).every(({length}) => length === size),
    ));

/** Exact, where multiplying would not be: 1.1 * 1000 is not 1100. */
export const scaled = (amount, factor) =>
  Number((amount * factor).toPrecision(MAX_DIGITS));

const endsInDecimals = (groups, marks, habits) => {
  const mark = marks.at(-1);
  if (mark === ' ' || (mark === "'" && groups.at(-1).length !== 2)) {
    return false;
  }
  if (groups.at(-1).length !== 3) {
    return true;
  }
  if (marks.length > 1) {
    // A reader mixes up points and commas, so a change of mark counts only where three decimals are used.
    return marks.at(-2) !== mark && habits.digits === 3;
  }
  return habits.digits === 3 || !/^[1-9]\d{0,2}$/.test(groups[0]);
};

/**
 * Reads digits and separators by the habits of a currency, or gives null if they are no number.
 * `eitherWay` is the other value of a number such as 1.250, which was read as thousands.
 */
export const readNumeral = (numeral, habits) => {
  const groups = numeral.split(/\D+/);
  const marks = (numeral.match(/\D+/g) ?? []).map(mark => mark.trim() || ' ');
  const hasDecimals = marks.length > 0 && endsInDecimals(groups, marks, habits);
  const fraction = hasDecimals ? groups.pop() : '';
  const whole = groups.join('');
  if (
    !isGrouped(groups) ||
    fraction.length > MAX_DECIMALS ||
    whole.length + fraction.length > MAX_DIGITS
  ) {
    return null;
  }
  const isEitherWay =
    !hasDecimals && marks.length === 1 && '.,'.includes(marks[0]);
  return {
    amount: Number(`0${whole}.${fraction}0`),
    decimals: fraction.length,
    grouped: groups.length > 1,
    padded: /^0\d/.test(whole),
    mark: marks.at(-1),
    eitherWay: isEitherWay ? Number(groups.join('.')) : null,
  };
};
