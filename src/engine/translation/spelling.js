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
const MISREAD_LONG_VOWEL = /(?<=[ァ-ヺ])(?:[-―—−](?!\d)|一(?![一-鿿]))/g;
const MISREAD_LETTER = /(?<=[a-z]{2})[01](?=[a-z])|(?<![\d.,])0(?=[a-z]{3})/gi;
const LIGATURES = {ß: 'ss', œ: 'oe', Œ: 'Oe', æ: 'ae', Æ: 'Ae'};

/** Evens out width, ligatures, Thai repeat signs, lost spaces and characters that a recogniser takes for their twins. */
export const tidy = text =>
  text
    .normalize('NFKC')
    .replace(/[ßœŒæÆ]/g, ligature => LIGATURES[ligature])
    .replace(/ๆ/g, ' ')
    .replace(MISREAD_KANA, twin => KANA_TWINS[twin])
    .replace(MISREAD_LONG_VOWEL, 'ー')
    .replace(MISREAD_LETTER, digit => (digit === '0' ? 'o' : 'l'))
    .replace(/(?<=[a-zà-ÿ]{2})(?=[A-Z][a-z]{2})/g, ' ');

const LETTERS = {
  latin: 'a-zA-ZÀ-ÖØ-öø-ɏḀ-ỿ',
  cyrillic: 'Ѐ-ӿ',
  han: '々〆㐀-䶿一-鿿',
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

const MARK = /[\u0300-\u036f\u3099\u309a]/;
// Typing and recognisers lose accents more often than they invent them.
const LOST_MARK = 0.2;
const ADDED_MARK = 0.6;

/** The edit distance from a glossary's spelling to what was written. */
export const distance = (written, spelling) => {
  if (written === spelling) {
    return 0;
  }
  const [a, b] = [written.normalize('NFD'), spelling.normalize('NFD')];
  const lost = Array.from(b, letter => (MARK.test(letter) ? LOST_MARK : 1));
  let above = [0];
  lost.forEach((cost, j) => above.push(above[j] + cost));
  for (const letter of a) {
    const added = MARK.test(letter) ? ADDED_MARK : 1;
    const row = [above[0] + added];
    for (let j = 0; j < b.length; j++) {
      const changed = above[j] + (letter === b[j] ? 0 : 1);
      row.push(Math.min(changed, above[j + 1] + added, row[j] + lost[j]));
    }
    above = row;
  }
  return above[b.length];
};

/** Whether the text has Vietnamese letters that a recogniser gives only when it reads tones. */
export const keepsTones = text => /[\u1ea0-\u1ef9]/.test(text);

const marksOf = text => text.normalize('NFD').match(/[\u0300-\u036fđ]/g) ?? [];

/** Whether the written word has an accent that the spelling lacks, as "giảm" has against "giấm". */
export const contradicts = (written, spelling) => {
  const marks = marksOf(spelling);
  return marksOf(written).some(mark => !marks.includes(mark));
};

const LOOK_ALIKES = [
  'ilt',
  'oaec',
  'uvy',
  'nhr',
  'bh',
  'gq',
  'ипн',
  'шщц',
  'оеса',
  'ьъ',
  // Katakana, as their keys are in hiragana: シツ, ソンリ, クワケタ and so on.
  ...'しつ そんり くわけた うわふら こゆよろ ちて すぬ あま なめ'.split(' '),
];
const SAFE_LENGTH = 8;

const looksAlike = (a, b) =>
  a.normalize('NFD')[0] === b.normalize('NFD')[0] ||
  LOOK_ALIKES.some(set => set.includes(a) && set.includes(b));

/**
 * Whether one added, lost or changed character turns a into b. Short words in an alphabet or in
 * kana lie close together, so there a letter may only be lengthened or change into one of its shape.
 */
export const isOneSlipApart = (a, b) => {
  const [short, long] = a.length < b.length ? [a, b] : [b, a];
  let at = 0;
  while (at < short.length && short[at] === long[at]) {
    at++;
  }
  const changed = short.length === long.length;
  if (long.slice(at + 1) !== short.slice(changed ? at + 1 : at)) {
    return false;
  }
  if (long.length >= SAFE_LENGTH || !/^[a-zа-яぁ-ゖ]/.test(a)) {
    return true;
  }
  return changed
    ? looksAlike(short[at], long[at])
    : long[at] === long[at - 1] || 'ーつ'.includes(long[at]);
};
