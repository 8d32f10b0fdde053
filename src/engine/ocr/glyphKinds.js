// What the probe tells about the glyph under each step, beyond the recogniser's own reading.
// The order is that of the probe's outputs: a change needs `npm run models:fit`.

/** Signs that the recognisers lack or often misread, each with its currency and its script. */
export const SIGNS = {
  '฿': {currency: 'THB', script: 'thai'},
  บาท: {currency: 'THB', script: 'thai'},
  원: {currency: 'KRW', script: 'hangul'},
  '₩': {currency: 'KRW', script: 'hangul'},
  '₽': {currency: 'RUB', script: 'cyrillic'},
  руб: {currency: 'RUB', script: 'cyrillic'},
  '₹': {currency: 'INR', script: 'devanagari'},
  '₾': {currency: 'GEL', script: 'other'},
  '₴': {currency: 'UAH', script: 'cyrillic'},
};

/** Scripts that the tiny model cannot read, each with the model that can. */
export const SCRIPTS = {
  kana: 'small',
  thai: 'thai',
  hangul: 'korean',
  cyrillic: 'cyrillic',
  arabic: 'arabic',
  devanagari: 'devanagari',
  other: null,
};

export const isScriptModel = model => model !== 'tiny' && model !== 'small';

/** The signs to take from the probe: a script's own model reads that script's words better. */
export const signsBeyond = model =>
  Object.keys(SIGNS).filter(
    sign => !isScriptModel(model) || /\p{Sc}/u.test(sign),
  );

export const KINDS = [
  'plain',
  // A digit set smaller than the number beside it, as cents are.
  'small',
  'inverted',
  // Upright glyphs in a column, which lie on their side in a strip.
  'stacked',
  ...Object.keys(SIGNS),
  ...Object.keys(SCRIPTS),
];
