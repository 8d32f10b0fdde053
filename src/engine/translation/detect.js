// Tells each line's language from its page and the currency. A language that is not spoken
// where the currency is used needs plain evidence, since misread text resembles anything.
import {boundedCache} from './boundedCache.js';
import {UNREADABLE, distinct, evidenceOf, maxBy, sum} from './evidence.js';
import clues from './generated/clues.js';
import {isSpokenWith} from './regions.js';

// A local language's score is raised by a factor, and by a share of the text's size.
const LOCAL_FACTOR = 1.3;
const LOCAL_HEAD_START = 0.15;
// Any other must know this share of the text, and more than one word of it.
const FOREIGN_SHARE = 0.6;
const FOREIGN_SCORE = 9;
const FOREIGN_HAN_SHARE = 0.7;
// The share of a page that a second language must hold.
const BILINGUAL_SHARE = 0.15;

const sizeOf = items => sum(items, item => item.size);

const chineseOrJapanese = (lines, currency) => {
  const share = field => sum(lines, line => line[field]) / sizeOf(lines);
  if (isSpokenWith('zh', currency)) {
    return share('japanese') > 0.3 ? 'ja' : 'zh';
  }
  if (isSpokenWith('ja', currency)) {
    return 'ja';
  }
  if (share('familiar') < FOREIGN_HAN_SHARE) {
    return null;
  }
  return share('japanese') > 0.08 ? 'ja' : 'zh';
};

/** The likeliest language of lines in one alphabet, as {code, index}, or null. */
const likeliest = (lines, alphabet, currency) => {
  const words = distinct(lines.flatMap(line => line.words));
  const size = sizeOf(words);
  const candidates = clues.alphabets[alphabet].flatMap(({code}, index) => {
    const score = sum(words, word => word.scores[index]);
    if (isSpokenWith(code, currency)) {
      return {
        code,
        index,
        score: score * LOCAL_FACTOR + size * LOCAL_HEAD_START,
      };
    }
    // Many menus have English, and only Russian is read in Cyrillic.
    const isPlain =
      code === 'ru' ||
      (score >= size * FOREIGN_SHARE &&
        (code === 'en' || score >= FOREIGN_SCORE));
    return isPlain ? {code, index, score} : [];
  });
  return candidates.length ? maxBy(candidates, ({score}) => score) : null;
};

/** The page's language for each line, or its second one where a bilingual page shows it. */
const alphabetLanguages = (lines, alphabet, currency) => {
  const first = likeliest(lines, alphabet, currency);
  const beatsFirst = (line, score) =>
    score > (first ? line.scores[first.index] : 0) * LOCAL_FACTOR + 2;
  const strangers = lines.filter(line =>
    beatsFirst(line, Math.max(...line.scores)),
  );
  const second =
    strangers.length > 0 && likeliest(strangers, alphabet, currency);
  const seconds = strangers.filter(
    line => second && beatsFirst(line, line.scores[second.index]),
  );
  const inSecond = new Set(
    sizeOf(seconds) >= sizeOf(lines) * BILINGUAL_SHARE ? seconds : [],
  );
  return lines.map(line => (inSecond.has(line) ? second : first)?.code ?? null);
};

const familyLanguages = (lines, family, currency) => {
  if (clues.alphabets[family]) {
    return alphabetLanguages(lines, family, currency);
  }
  const language =
    family === 'han' ? chineseOrJapanese(lines, currency) : family;
  return lines.map(() => (language === UNREADABLE ? null : language));
};

const recentLines = boundedCache(1000);

/** For each text {language, size}, with a null language where none can be told. */
export const detectLanguages = (texts, currency) => {
  const lines = texts.map(text => recentLines(text, () => evidenceOf(text)));
  const languageOf = new Map();
  for (const family of new Set(
    lines.map(line => line.family).filter(Boolean),
  )) {
    const members = lines.filter(line => line.family === family);
    familyLanguages(members, family, currency).forEach((language, i) =>
      languageOf.set(members[i], language),
    );
  }
  return lines.map(line => ({
    language: languageOf.get(line) ?? null,
    size: line.size,
  }));
};

/** The English name of any language that can be detected. */
export const detectedName = language => clues.names[language];
