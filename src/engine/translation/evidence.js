// What one line says about its language. It needs no pack, only the clues that ship in the app.
import {boundedCache} from './boundedCache.js';
import {clueOf, pairCluesOf} from './clue.js';
import clues from './generated/clues.js';
import {OTHER_SCRIPTS} from './regions.js';
import {wordsOf} from './spelling.js';
import {partsOf} from './wording.js';

const FAMILIES = {hiragana: 'han', katakana: 'han', hangul: 'ko', thai: 'th'};
// Sizes are counted in letters of an alphabet; these scripts say more with each character.
const DENSITY = {han: 2.5, ko: 2.5};
const JAPANESE_FORMS = /[焼丼鶏円込畑鰤揚麺]/g;
// A long word is no surer sign than one of this length.
const MAX_WORD_SIZE = 8;
// What a language's own letter or a known pair of words adds.
const BONUS = 2;
const MIN_PART = 4;
const PART_WEIGHT = 0.9;
// Beside another script, Latin words are usually the menu's own translation.
const MAX_LATIN_WEIGHT = 4;

/** The family of text that the recogniser saw but could not read. */
export const UNREADABLE = 'unreadable';

export const sum = (list, valueOf) =>
  list.reduce((total, item) => total + valueOf(item), 0);

export const maxBy = (list, valueOf) =>
  list.reduce((best, item) => (valueOf(item) > valueOf(best) ? item : best));

/** A word that is repeated, such as a brand name or a misread row of stars, counts once. */
export const distinct = words => [
  ...new Map(words.map(word => [word.text, word])).values(),
];

const familyOf = word => FAMILIES[word.script] ?? word.script;
const sizeOf = word =>
  clues.alphabets[word.script]
    ? Math.min(word.text.length, MAX_WORD_SIZE)
    : word.text.length * (DENSITY[familyOf(word)] ?? 1);

const holds = (known, start) => known[start[0]]?.includes(` ${start}`);

const familiarity = (clue, known) => {
  if (holds(known, `${clue} `)) {
    // Misread text is full of short words that exist in some language.
    return clue.length > 2 ? 1 : 0.5;
  }
  // The word may have another ending, or go on as a compound.
  for (let length = clue.length - 1; length >= MIN_PART; length--) {
    const mayGoOn = length > MIN_PART || length === clue.length - 1;
    if (holds(known, clue.slice(0, length) + (mayGoOn ? '' : ' '))) {
      return (PART_WEIGHT * length) / clue.length;
    }
  }
  return 0;
};

/** "Tomatensuppe" starts like a word of many languages, and ends like a German one. */
const hasKnownEnd = (text, known) => {
  for (let at = MIN_PART; at <= text.length - MIN_PART; at++) {
    if (holds(known, `${clueOf(text.slice(at))} `)) {
      return true;
    }
  }
  return false;
};

const recentWords = boundedCache(4000);

/** A word's score in each language of its alphabet. */
const scoresOf = word =>
  recentWords(word.text, () => {
    const clue = clueOf(word.text);
    const spelling = [...word.text.toLowerCase()];
    return clues.alphabets[word.script].map(
      ({known, letters = '', compounds}) =>
        sizeOf(word) * familiarity(clue, known) +
        (spelling.some(letter => letters.includes(letter)) ? BONUS : 0) +
        (compounds && hasKnownEnd(word.text, known) ? 2 * BONUS : 0),
    );
  });

const pairScoresOf = (clue, alphabet) =>
  recentWords(clue, () =>
    clues.alphabets[alphabet].map(({known}) =>
      holds(known, `${clue} `) ? BONUS : 0,
    ),
  );

const sizesByFamily = (wording, words) => {
  const sizes = new Map();
  for (const word of words) {
    sizes.set(familyOf(word), (sizes.get(familyOf(word)) ?? 0) + sizeOf(word));
  }
  for (const [language, pattern] of [
    ...Object.entries(OTHER_SCRIPTS),
    [UNREADABLE, /\ufffd+/g],
  ]) {
    const letters = wording.match(pattern);
    if (letters) {
      sizes.set(language, letters.join('').length);
    }
  }
  return sizes;
};

/**
 * A line's main `family` of scripts and its `size`. An alphabet adds `scores` per language and `words`;
 * Chinese characters add how much is `familiar` from menus and how much is `japanese`.
 */
export const evidenceOf = text => {
  const wording = partsOf(text)
    .map(part => part.words ?? '')
    .join(' ');
  const allWords = wordsOf(wording);
  const sizes = sizesByFamily(wording, distinct(allWords));
  if (!sizes.size) {
    return {size: 0};
  }
  const [family, size] = maxBy([...sizes], ([one, letters]) =>
    one === 'latin' ? Math.min(letters, MAX_LATIN_WEIGHT) : letters,
  );
  const inOrder = allWords.filter(word => familyOf(word) === family);
  const words = distinct(inOrder);
  if (clues.alphabets[family]) {
    const scored = [
      ...words.map(word => ({
        text: word.text,
        size: sizeOf(word),
        scores: scoresOf(word),
      })),
      ...pairCluesOf(inOrder).map(pair => ({
        text: pair,
        size: 0,
        scores: pairScoresOf(pair, family),
      })),
    ];
    const scores = scored[0].scores.map((_, i) =>
      sum(scored, word => word.scores[i]),
    );
    return {family, size, scores, words: scored};
  }
  const kana = words.filter(
    word => word.script !== 'han' && word.text.length > 1,
  );
  const familiar = words.filter(word => clues.han.includes(word.text));
  const japaneseForms = wording.match(JAPANESE_FORMS)?.length ?? 0;
  return {
    family,
    size,
    familiar: sum([...kana, ...familiar], sizeOf),
    japanese: sum(kana, sizeOf) + japaneseForms * DENSITY.han,
  };
};
