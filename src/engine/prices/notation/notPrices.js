// Runs of digits that are something else by their form alone.
const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
const HOUR = '(?:[01]?\\d|2[0-4])';
const QUARTER = `${HOUR}(?:[.:h](?:00|15|30|45|59))`;

const FORMS = [
  // Dates, in any order of day, month and year
  ...['\\.', '/', '-'].map(
    mark =>
      `(?:${DAY}${mark} ?${MONTH}|${MONTH}${mark}${DAY})${mark} ?(?:(?:19|20|25)\\d\\d|\\d\\d(?![.,]?\\d))`,
  ),
  `(?:19|20|25|1)\\d\\d[./-] ?${MONTH}[./-] ?${DAY}(?!\\d)`,
  `${MONTH}[./](?:19|20)\\d\\d(?!\\d)`,
  `(?<=\\d[./-]\\d\\d[./-]\\d{2,4} )${HOUR}\\.[0-5]\\d(?!\\d)`,
  `${DAY}\\.(?:0[1-9]|1[0-2])\\.(?![\\d.-])`,
  // Times and opening hours
  `${HOUR}:[0-5]\\d(?::\\d\\d)?(?!\\d)`,
  `${HOUR}h[0-5]\\d(?!\\d)`,
  `${QUARTER} ?(?:-|~|〜|to|bis|a|till?|do|až) ?${QUARTER}(?!\\d)`,
  '24/7',
  // Phone, card and article numbers, and "No." read with a zero
  '\\+ ?\\d{1,3}[ (.-]{1,2}\\d{1,5}(?:[ ).-]{1,2}\\d{2,8}){1,5}',
  '\\(0?\\d{2,4}\\) ?\\d{3,4}(?:[ .-]?\\d{2,4}){1,2}(?![.,]?\\d)',
  '0\\d{1,4}(?:[ ./-]{1,3}\\d{2,8}){2,5}(?![.,]?\\d)',
  '0\\d{2,4}[ /-]{1,3}\\d{4,8}(?![.,]?\\d)',
  '\\d{1,6}(?:-\\d{1,6}){2,6}(?![.,]?\\d)',
  '\\d{3}[. ]\\d{3}[. ]\\d{4}(?![.,]?\\d)',
  '(?<=n)0\\.\\d{1,6}',
  '\\d{3,4}-\\d{3}[1-8](?![.,]?\\d)',
  '\\d{4}(?: \\d{4}){2,5}(?![.,]?\\d)',
  '[*x]{3,20} ?\\d{2,4}(?![.,]?\\d)',
  // Portions and dimensions
  '(?:1/[2348]|[23]/[34])(?![.,]?\\d)',
  '\\d{1,4} ?[x×] ?\\d{1,4} ?(?:cm|mm|m)(?![a-z])',
];

const NOT_A_PRICE = new RegExp(`(?<!\\d[.,]?)(?:${FORMS.join('|')})`, 'g');

/** Tells whether a position of the folded text lies in a date, a time, a phone number or the like. */
export const findNotPrices = folded => {
  const taken = new Uint8Array(folded.length);
  for (const match of folded.matchAll(NOT_A_PRICE)) {
    taken.fill(1, match.index, match.index + match[0].length);
  }
  return index => taken[index] === 1;
};
