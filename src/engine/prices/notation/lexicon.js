// Scripts that put spaces between words. In the others a word may start or end anywhere.
const SPACED_LETTER =
  /[a-zA-Z\u00c0-\u024f\u0370-\u052f\u05d0-\u064a\u1e00-\u1eff]/;
const FOLDABLE = /[A-Z\u00c0-\u024f\u0370-\u052f\u1e00-\u1eff]/g;

export const isSpacedLetter = (character = '') => SPACED_LETTER.test(character);

/** Lower case without accents, one character for one, so that positions hold. */
export const fold = text =>
  text.replace(FOLDABLE, letter => letter.normalize('NFD')[0].toLowerCase());

/** The phrases of a list in data/words.js. */
const phrasesOf = list =>
  fold(list)
    .trim()
    .split(/\s+/)
    .map(phrase => phrase.replace(/_/g, ' '));

const joinsWord = (text, index) =>
  isSpacedLetter(text[index - 1]) && isSpacedLetter(text[index]);

/**
 * Finds the longest whole phrase that starts or ends at a position, as {start, end, value}.
 * A look-up costs the same whatever the length of the text or the number of phrases.
 */
export const createLexicon = entries => {
  const values = new Map(entries);
  const longestByFirst = new Map();
  const longestByLast = new Map();
  const note = (longest, character, length) =>
    longest.set(character, Math.max(length, longest.get(character) ?? 0));
  for (const phrase of values.keys()) {
    note(longestByFirst, phrase[0], phrase.length);
    note(longestByLast, phrase[phrase.length - 1], phrase.length);
  }
  const between = (text, start, end) => {
    const value = values.get(text.slice(start, end));
    return value && !joinsWord(text, start) && !joinsWord(text, end)
      ? {start, end, value}
      : null;
  };
  return {
    startingAt(text, start) {
      const longest = longestByFirst.get(text[start]) ?? 0;
      let found = null;
      for (
        let end = Math.min(text.length, start + longest);
        end > start && !found;
        end--
      ) {
        found = between(text, start, end);
      }
      return found;
    },
    endingAt(text, end) {
      const longest = longestByLast.get(text[end - 1]) ?? 0;
      let found = null;
      for (
        let start = Math.max(0, end - longest);
        start < end && !found;
        start++
      ) {
        found = between(text, start, end);
      }
      return found;
    },
  };
};

/** Builds a value on first use, which keeps the app's start-up light. */
export const lazily = build => {
  const built = new Map();
  return key => {
    if (!built.has(key)) {
      built.set(key, build(key));
    }
    return built.get(key);
  };
};

const wordsIn = lazily(list =>
  createLexicon(phrasesOf(list).map(phrase => [phrase, true])),
);

const MAX_SKIP = 4;

/** The first position from `index` on that holds none of the `fillers`. */
export const skipAhead = (text, index, fillers = ' ') => {
  let end = index;
  while (
    end - index < MAX_SKIP &&
    end < text.length &&
    fillers.includes(text[end])
  ) {
    end++;
  }
  return end;
};

export const skipBack = (text, index, fillers = ' ') => {
  let start = index;
  while (
    index - start < MAX_SKIP &&
    start > 0 &&
    fillers.includes(text[start - 1])
  ) {
    start--;
  }
  return start;
};

export const wordAfter = (list, text, index, fillers) =>
  wordsIn(list).startingAt(text, skipAhead(text, index, fillers));

/** Tries each length of filler, as a word may end in one: "No." and "No" both precede "No. 5". */
export const wordBefore = (list, text, index, fillers) => {
  const first = skipBack(text, index, fillers);
  let found = null;
  for (let end = index; end >= first && !found; end--) {
    found = wordsIn(list).endingAt(text, end);
  }
  return found;
};

export const isOneOf = (list, text) =>
  wordsIn(list).startingAt(text, 0)?.end === text.length;

const patternOf = lazily(
  list =>
    new RegExp(
      phrasesOf(list)
        .map(phrase => (/^[a-z]/.test(phrase) ? `\\b${phrase}\\b` : phrase))
        .join('|'),
    ),
);

/** For a list of plain words, with no punctuation in them. */
export const holdsWord = (list, text) => patternOf(list).test(text);

export const matchAt = (pattern, text, index) => {
  pattern.lastIndex = index;
  return pattern.exec(text);
};
