// The code point of zero in each decimal script that keyboards and price tags use.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66,
  0xe50, 0xed0, 0xf20, 0x1040, 0x17e0, 0x1810, 0xff10,
];

const WESTERN = new Map([
  ...ZEROS.flatMap(zero =>
    [...'0123456789'].map((digit, value) => [
      String.fromCharCode(zero + value),
      digit,
    ]),
  ),
  ['٫', '.'],
  ['٬', ','],
  ['．', '.'],
  ['，', ','],
]);

const FOREIGN = new RegExp(`[${[...WESTERN.keys()].join('')}]`, 'g');

/** Rewrites other scripts' digits and separators, one character for one. */
export const toWesternDigits = text =>
  text.replace(FOREIGN, character => WESTERN.get(character));
