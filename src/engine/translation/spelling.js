// How text is cut into words and reduced to lookup keys. Packs are built with the same rules.

const KATAKANA = '[ァ-ヺー]';
const KANA_TWINS = {
  力: 'カ',
  夕: 'タ',
  卜: 'ト',
  工: 'エ',
  才: 'オ',
  口: 'ロ',
  二: 'ニ',
  八: 'ハ',
  千: 'チ',
};
// 口, 二, 八 and 千 are also real words beside katakana, so they change only inside it.
const MISREAD_KANA = new RegExp(
  `[力夕卜工才](?=${KATAKANA})|(?<=${KATAKANA})(?:[力夕卜工]|[口二八千](?=${KATAKANA}))`,
  'g',
);
const MISREAD_LONG_VOWEL = /(?<=[ァ-ヺ])[-一―—−](?![\d人本品個杯皿枚口])/g;
const LIGATURES = {ß: 'ss', œ: 'oe', Œ: 'Oe', æ: 'ae', Æ: 'Ae'};

/** Evens out width, ligatures and characters that a recogniser takes for their twins. */
export const tidy = text =>
  text
    .normalize('NFKC')
    .replace(/[ßœŒæÆ]/g, ligature => LIGATURES[ligature])
    .replace(MISREAD_KANA, twin => KANA_TWINS[twin])
    .replace(MISREAD_LONG_VOWEL, 'ー')
    .replace(
      /(?<=[a-zA-Z]{2})0(?=[a-zA-Z])|(?<=[a-zA-Z])0(?=[a-zA-Z]{2})/g,
      'o',
    )
    .replace(/(?<=[a-zA-Z]{2})1(?=[a-zA-Z]{2})/g, 'l');

const LETTERS = {
  latin: 'a-zA-ZÀ-ÖØ-öø-ɏḀ-ỿ',
  cyrillic: 'Ѐ-ӿ',
  han: '々㐀-䶿一-鿿',
  hiragana: 'ぁ-ゖ',
  katakana: 'ァ-ヺ',
  hangul: '가-힣',
  thai: '\\u0e01-\\u0e2e\\u0e30-\\u0e3a\\u0e40-\\u0e4e',
};
const SCRIPTS = Object.keys(LETTERS);
const wordPattern = script => {
  const letters = LETTERS[script];
  if (script === 'han') {
    return `([${letters}])`;
  }
  return script.endsWith('ana')
    ? `([${letters}][${letters}ー]*)`
    : `([${letters}]+)`;
};
const WORD = new RegExp(SCRIPTS.map(wordPattern).join('|'), 'g');

/** Runs of one script in tidy text. Each Chinese character is a word of its own. */
export const wordsOf = text =>
  Array.from(text.matchAll(WORD), match => ({
    text: match[0],
    script: SCRIPTS[match.indexOf(match[0], 1) - 1],
    at: match.index,
  }));

const pairs = (from, to) => [...from].map((letter, i) => [letter, to[i]]);
const PLAIN = new Map([
  ...pairs('đıøłёй', 'diolеи'),
  // Small kana and the ring of ぱ are the marks that print and recognisers lose first.
  ...pairs(
    'ぁぃぅぇぉっゃゅょゖぱぴぷぺぽゔづぢ',
    'あいうえおつやゆよけばびぶべぼぶずじ',
  ),
]);

const plainLetter = letter => {
  const code = letter.charCodeAt(0);
  const isKatakana = code >= 0x30a1 && code <= 0x30f6;
  const lower = isKatakana
    ? String.fromCharCode(code - 0x60)
    : letter.toLowerCase()[0];
  const isLatin = code < 0x250 || (code >= 0x1e00 && code <= 0x1eff);
  return PLAIN.get(lower) ?? (isLatin ? lower.normalize('NFD')[0] : lower);
};

const folded = new Map();

/** Drops case and accents, and joins the two kana scripts, one character for one. */
export const fold = word =>
  word.replace(/[^a-z㐀-힣]/g, letter => {
    if (!folded.has(letter)) {
      folded.set(letter, plainLetter(letter));
    }
    return folded.get(letter);
  });

/** The rules that turn one language's words into keys. */
export const keyRules = ({endings, variants}) => {
  const ending = endings && new RegExp(`(?:${endings})$`);
  return {
    plain: word => variants[word] ?? fold(word),
    stem: plain =>
      ending && plain.length > 3
        ? plain.slice(0, 3) + plain.slice(3).replace(ending, '')
        : plain,
  };
};

/** Edit distance, in which a changed accent counts half. */
export const distance = (a, b) => {
  if (a === b) {
    return 0;
  }
  const [plainA, plainB] = [fold(a), fold(b)];
  let above = Array.from({length: b.length + 1}, (_, j) => j);
  for (let i = 0; i < a.length; i++) {
    const row = [i + 1];
    for (let j = 0; j < b.length; j++) {
      const change = plainA[i] === plainB[j] ? 0.5 : 1;
      row.push(
        Math.min(
          above[j] + (a[i] === b[j] ? 0 : change),
          above[j + 1] + 1,
          row[j] + 1,
        ),
      );
    }
    above = row;
  }
  return above[b.length];
};

/** Whether one added, lost or changed character turns a into b. */
export const isOneSlipApart = (a, b) => {
  if (Math.abs(a.length - b.length) > 1) {
    return false;
  }
  let same = 0;
  while (same < a.length && a[same] === b[same]) {
    same++;
  }
  const tail = Math.max(a.length, b.length) - same - 1;
  return tail <= 0 || a.slice(-tail) === b.slice(-tail);
};
