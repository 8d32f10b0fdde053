const MAX_TERM_WORDS = 4;

// Either number will do, and "salt-grilled" is at least grilled.
const formsOf = text => [
  text,
  text.replace(/s$/, ''),
  text.replace(/es$/, ''),
  text.replace(/ies$/, 'y'),
  `${text}s`,
  text.replace(/^[a-z]+-(?=[a-z]+ed$)/, ''),
];

/**
 * Cuts English into the longest terms that `lookUp` knows: [{text, found}].
 * Other words and punctuation come one by one, with nothing found.
 */
export const englishTerms = (english, lookUp) => {
  const words = english.match(/[,;()]|[^\s,;()]+/g) ?? [];
  const terms = [];
  for (let at = 0; at < words.length;) {
    let size = Math.min(MAX_TERM_WORDS, words.length - at) + 1;
    let text;
    let found;
    do {
      size--;
      text = words.slice(at, at + size).join(' ');
      found = formsOf(text.toLowerCase()).map(lookUp).find(Boolean);
    } while (!found && size > 1);
    terms.push({text, found});
    at += size;
  }
  return terms;
};
