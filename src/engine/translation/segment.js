// Finds the cheapest way to cut a run of words into known terms and unknown rests.

import {dropChanceTerms} from './chance.js';
import {contradicts, fold, keepsTones} from './spelling.js';

// unknown: cost of an unexplained letter. sure: letters that make a term believable
// inside an otherwise unknown word. slip: key length from which one misread letter is forgiven.
const ALPHABET = {spaced: true, unknown: 0.4, sure: 4, slip: 5};
const SCRIPTS = {
  latin: ALPHABET,
  cyrillic: ALPHABET,
  han: {unknown: 1.5, sure: 1, slip: Infinity},
  hiragana: {unknown: 0.8, sure: 3, slip: Infinity},
  katakana: {unknown: 0.8, sure: 3, slip: 5},
  hangul: {unknown: 1.3, sure: 2, slip: 5},
  thai: {unknown: 0.7, sure: 3, slip: 7},
};
const TERM = 1;
const UNKNOWN_RUN = 1;
const SLIP = 1.2;
const CUT_WORD = 0.3;
const JOINED_WORDS = 0.7;
const MAX_TERM_WORDS = 6;
const MAX_TERM_LETTERS = 24;
// Breaks ties toward a long first term: 牛肉 + 丝, not 牛 + 肉丝.
const LATE_CUT = 0.0001;

/** A word may be a stem as it stands, as "Preiselbeer" is before "marmelade". */
const keyOf = (plain, lexicon) =>
  [plain, lexicon.stem(plain)].find(lexicon.has);

const layOut = (words, lexicon) => {
  const line = {
    plain: '',
    written: '',
    wordAt: [],
    words: [],
    hasTones: lexicon.tonal && words.some(word => keepsTones(word.text)),
  };
  for (const {text, script} of words) {
    const plain = lexicon.plain(text);
    const start = line.plain.length;
    const word = {
      ...SCRIPTS[script],
      script,
      start,
      end: start + plain.length,
      key: keyOf(plain, lexicon),
      stem: lexicon.stem(plain),
      // Where words do not form compounds, a term inside an unknown one is always chance.
      ...(SCRIPTS[script].spaced && !lexicon.compounds && {sure: Infinity}),
      written: script === 'han' ? plain : text.replace(/İ/g, 'i').toLowerCase(),
    };
    line.plain += plain;
    line.written += word.written;
    line.wordAt.push(...Array(plain.length).fill(word));
    line.words.push(word);
  }
  return line;
};

const termCost = ({gap}) => TERM + Math.min(gap, 2) * 0.15;

/** Terms of whole words, whatever their endings. */
const wordTerms = (line, start, lexicon, offer) => {
  const word = line.wordAt[start];
  if (start > word.start) {
    return;
  }
  for (const key of new Set([word.stem, word.key])) {
    if (key && lexicon.has(key)) {
      const term = lexicon.closest(key, word.written);
      // A very short word is not what is left of a longer one: "pur" is no purée.
      if (word.written.length > 3 || term.spelling.length <= 3) {
        offer(word.end, term, termCost(term));
      }
    }
  }
  let {stem: key, written} = word;
  const next = line.words.indexOf(word) + 1;
  line.words.slice(next, next + MAX_TERM_WORDS - 1).forEach((last, i) => {
    key += last.stem;
    written += ` ${last.written}`;
    if (lexicon.has(key)) {
      const term = lexicon.closest(key, written);
      const joined = term.spelling.split(' ').length < i + 2;
      if (!joined || key.length > word.slip) {
        offer(last.end, term, termCost(term) + (joined ? JOINED_WORDS : 0));
      }
    }
  });
};

/** The parts of a compound, or of words whose spaces were lost. */
const partTerms = (line, start, lexicon, offer) => {
  const word = line.wordAt[start];
  const limit = word.key ? start : Math.min(word.end, start + MAX_TERM_LETTERS);
  for (let end = start + 2; end <= limit; end++) {
    const plain = line.plain.slice(start, end);
    const key = keyOf(plain, lexicon);
    const term = key && lexicon.closest(key, line.written.slice(start, end));
    const spelling = term && fold(term.spelling).replace(/ /g, '');
    if (term && (lexicon.compounds || spelling === plain)) {
      const shortness = Math.max(
        0,
        4 - Math.min(plain.length, spelling.length),
      );
      // An ending costs as much as an unknown letter, or it would eat into the next part.
      const ending = Math.max(0, plain.length - spelling.length) * word.unknown;
      offer(
        end,
        term,
        termCost(term) + ending + CUT_WORD * (1 + shortness ** 2),
      );
    }
  }
};

/** Terms that may start and end anywhere, for scripts whose spaces say little. */
const unspacedTerms = (line, start, lexicon, offer) => {
  const limit = Math.min(line.plain.length, start + MAX_TERM_LETTERS);
  for (let end = start + 1; end <= limit; end++) {
    const key = line.plain.slice(start, end);
    if (lexicon.has(key)) {
      const term = lexicon.closest(key, line.written.slice(start, end));
      const [first, last] = [line.wordAt[start], line.wordAt[end - 1]];
      const straddles =
        first !== last && (start > first.start || end < last.end);
      offer(end, term, termCost(term) + (straddles ? CUT_WORD : 0));
    }
  }
};

const misreadTerm = (line, start, lexicon, offer) => {
  const word = line.wordAt[start];
  const key =
    start === word.start &&
    word.stem.length >= word.slip &&
    !word.key &&
    lexicon.nearKey(word.stem);
  if (key) {
    const term = lexicon.closest(key, word.written);
    offer(word.end, {...term, guessed: true}, TERM + SLIP);
  }
};

// Thai vowel signs belong to a consonant, so no word starts or ends between the two.
const THAI_BEFORE = /[\u0e40-\u0e44]/;
const THAI_AFTER = /[\u0e30-\u0e3a\u0e47-\u0e4e]/;
// Nor does a word start with one of these kana.
const KANA_AFTER = /[ーんンっッゃゅょャュョァィゥェォ]/;
const canCut = ({written, wordAt}, at) =>
  !wordAt[at] ||
  at === wordAt[at].start ||
  !(
    KANA_AFTER.test(written[at]) ||
    THAI_AFTER.test(written[at]) ||
    THAI_BEFORE.test(written[at - 1])
  );

const cheapestPath = (line, lexicon) => {
  const size = line.plain.length;
  // The best path to each position, and the best of those that end in an unknown letter.
  const best = [{cost: 0, end: 0}];
  let unknown = null;
  for (let start = 0; start < size; start++) {
    const word = line.wordAt[start];
    const before = best[start];
    const keep = step => {
      if (step.cost < (best[step.end]?.cost ?? Infinity)) {
        best[step.end] = step;
      }
    };
    const fresh = before.cost + UNKNOWN_RUN;
    unknown =
      start > word.start && unknown.cost <= fresh
        ? {...unknown, end: start + 1, cost: unknown.cost + word.unknown}
        : {before, start, end: start + 1, cost: fresh + word.unknown};
    keep(unknown);
    if (canCut(line, start)) {
      const offer = (end, {pieces, spelling, guessed}, cost) => {
        const isOtherWord =
          line.hasTones &&
          (guessed || contradicts(line.written.slice(start, end), spelling));
        if (canCut(line, end) && !isOtherWord) {
          const total = before.cost + cost - start * LATE_CUT;
          keep({before, start, end, pieces, guessed, cost: total});
        }
      };
      const finders = word.spaced ? [wordTerms, partTerms] : [unspacedTerms];
      for (const find of [...finders, misreadTerm]) {
        find(line, start, lexicon, offer);
      }
    }
  }
  const path = [];
  for (let step = best[size]; step.before; step = step.before) {
    const {start, end, pieces, guessed} = step;
    path.unshift({start, end, pieces, guessed});
  }
  return path;
};

/**
 * Cuts words into spans: {text, script, weight, pieces, guessed}, without pieces where unknown.
 * The weight makes lengths comparable between scripts.
 */
export const segment = (words, lexicon) => {
  if (!words.length) {
    return [];
  }
  const line = layOut(words, lexicon);
  const original = words.map(word => word.text).join('');
  return dropChanceTerms(line, cheapestPath(line, lexicon)).map(
    ({start, end, pieces, guessed}) => ({
      text: original.slice(start, end),
      script: line.wordAt[start].script,
      weight: line.wordAt
        .slice(start, end)
        .reduce((sum, word) => sum + word.unknown, 0),
      pieces,
      guessed,
    }),
  );
};
