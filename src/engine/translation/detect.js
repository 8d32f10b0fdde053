// Tells each line's language from its page and currency. It needs no pack, only the app's own clues.
import {boundedCache} from './boundedCache.js';
import {clueOf} from './clue.js';
import clues from './generated/clues.js';
import {OTHER_SCRIPTS, isSpokenWith} from './regions.js';
import {wordsOf} from './spelling.js';
import {partsOf} from './wording.js';

const ALPHABETS = ['latin', 'cyrillic'];
const FAMILIES = {hiragana: 'han', katakana: 'han', hangul: 'ko', thai: 'th'};
// Letters of an alphabet that one character is worth.
const DENSITY = {han: 2.5, ko: 2.5};
const JAPANESE_FORMS = /[焼丼鶏円込畑串鰤揚刺麺]/g;
const LOCAL_BONUS = 1.3;
// A language named by the currency alone still wins when no other knows this share of the page.
const LOCAL_SHARE = 0.3;

const sum = numbers => numbers.reduce((total, number) => total + number, 0);
const maxBy = (list, score) =>
  list.reduce((best, item) => (score(item) > score(best) ? item : best));

const wordScore = (word, {known, letters}) => {
  const clue = clueOf(word);
  const marked =
    letters && [...word.toLowerCase()].some(l => letters.includes(l));
  let share = 0;
  if (known.includes(` ${clue} `)) {
    share = 1;
  } else if (clue.length > 4 && known.includes(` ${clue.slice(0, -1)}`)) {
    share = 0.6;
  } else if (clue.length > 5 && known.includes(` ${clue.slice(0, 4)} `)) {
    share = 0.3;
  }
  return Math.min(word.length, 8) * share + (marked ? 2 : 0);
};

const recentWords = boundedCache(4000);
const scoresOf = (word, alphabet) =>
  recentWords(word, () =>
    clues.alphabets[alphabet].map(language => wordScore(word, language)),
  );

/** A line's main family of scripts, its size, and what speaks for each language in it. */
const examine = text => {
  const wording = partsOf(text)
    .map(part => part.words ?? '')
    .join(' ');
  const words = wordsOf(wording);
  const sizes = {};
  for (const word of words) {
    const family = FAMILIES[word.script] ?? word.script;
    sizes[family] =
      (sizes[family] ?? 0) + word.text.length * (DENSITY[family] ?? 1);
  }
  for (const [language, pattern] of Object.entries(OTHER_SCRIPTS)) {
    const size = wording.match(pattern)?.join('').length;
    if (size) {
      sizes[language] = size;
    }
  }
  const families = Object.keys(sizes);
  if (!families.length) {
    return {size: 0};
  }
  // Beside another script, Latin words are usually the menu's own translation.
  const family = maxBy(families, f =>
    f === 'latin' && sizes[f] > 0 ? Math.min(sizes[f], 4) : sizes[f],
  );
  const line = {family, size: sizes[family]};
  if (ALPHABETS.includes(family)) {
    const scores = words
      .filter(word => word.script === family)
      .map(word => scoresOf(word.text, family));
    line.scores = clues.alphabets[family].map((_, i) =>
      sum(scores.map(s => s[i])),
    );
  } else if (family === 'han') {
    const kana = words.filter(word => word.script.endsWith('ana'));
    line.kana = sum(kana.map(word => word.text.length)) * DENSITY.han;
    line.japaneseForms =
      (wording.match(JAPANESE_FORMS)?.length ?? 0) * DENSITY.han;
  }
  return line;
};

const chineseOrJapanese = (lines, currency) => {
  const share = field =>
    sum(lines.map(line => line[field])) / sum(lines.map(line => line.size));
  if (isSpokenWith('zh', currency)) {
    return share('kana') > 0.25 ? 'ja' : 'zh';
  }
  return isSpokenWith('ja', currency) ||
    share('kana') + share('japaneseForms') > 0.08
    ? 'ja'
    : 'zh';
};

/** The page's language for each line, or its second one where a bilingual page shows it. */
const alphabetLanguages = (lines, alphabet, currency) => {
  const languages = clues.alphabets[alphabet].map(({code}, index) => ({
    code,
    index,
    local: isSpokenWith(code, currency),
  }));
  const bestFor = some =>
    maxBy(languages, ({index, local}) => {
      const score = sum(some.map(line => line.scores[index]));
      return local
        ? score * LOCAL_BONUS +
            sum(some.map(line => line.size)) * LOCAL_SHARE * 0.5
        : score;
    });
  const first = bestFor(lines);
  const beats = (line, {index}) =>
    line.scores[index] > line.scores[first.index] * 1.3 + 2;
  const strangers = lines.filter(line =>
    languages.some(other => beats(line, other)),
  );
  const second = bestFor(strangers);
  const seconds = new Set(strangers.filter(line => beats(line, second)));
  const isBilingual = seconds.size >= lines.length * 0.15;
  return lines.map(
    line => (isBilingual && seconds.has(line) ? second : first).code,
  );
};

const recentLines = boundedCache(1000);

/** For each text {language, size}, with a null language where it has no words. */
export const detectLanguages = (texts, currency) => {
  const lines = texts.map(text => recentLines(text, () => examine(text)));
  const languageOf = new Map();
  for (const family of new Set(
    lines.map(line => line.family).filter(Boolean),
  )) {
    const members = lines.filter(line => line.family === family);
    const languages = ALPHABETS.includes(family)
      ? alphabetLanguages(members, family, currency)
      : Array(members.length).fill(
          family === 'han' ? chineseOrJapanese(members, currency) : family,
        );
    members.forEach((line, i) => languageOf.set(line, languages[i]));
  }
  return lines.map(line => ({
    language: languageOf.get(line) ?? null,
    size: line.size,
  }));
};

/** The English name of any language that can be detected. */
export const detectedName = language => clues.names[language];
