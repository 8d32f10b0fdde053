// Rewrites the engine's English in another language, term by term and in that language's order.
import {englishTerms} from './terms.js';

const LINKS = ['link', 'and', 'of'];

const phrase = (terms, {headFirst, linker, space}) => {
  const join = (texts, between) =>
    texts.reduce((text, next) => {
      const touchesLatin = /[a-z\d]$/i.test(text) || /^[a-z\d]/i.test(next);
      return text + (between || (touchesLatin ? ' ' : '')) + next;
    });
  if (!headFirst) {
    return join(
      terms.map(term => term.text),
      space,
    );
  }
  const textsOf = test => terms.filter(test).map(term => term.text);
  const isNoun = ({role}) => role && role !== 'trait';
  const nouns = textsOf(isNoun).reverse();
  const isCount = ({text}) => /^\d+$/.test(text);
  const names = textsOf(term => !term.role && !isCount(term));
  const traits = textsOf(({role}) => role === 'trait');
  const compound = nouns.length
    ? [join(nouns, linker ? ` ${linker} ` : space)]
    : [];
  return join([...textsOf(isCount), ...compound, ...names, ...traits], space);
};

/** Makes one term of "chicken and leek" before "skewer", and of "hot and sour". */
const withPairsJoined = terms => {
  const result = [];
  for (let i = 0; i < terms.length; i++) {
    const [left, and, right, head] = terms.slice(i, i + 4);
    const isPair =
      and?.role === 'and' &&
      left.role === right?.role &&
      (left.role === 'trait' ||
        (left.role === 'food' && head?.role === 'dish'));
    result.push(
      isPair ? {...left, text: `${left.text} ${and.text} ${right.text}`} : left,
    );
    i += isPair ? 2 : 0;
  }
  return result;
};

/** Terms that the pack lacks, such as the names of dishes, stay as they are. */
export const fromEnglish = (english, writing) => {
  const lookUp = term =>
    Object.hasOwn(writing.terms, term) ? writing.terms[term] : undefined;
  const terms = englishTerms(english, lookUp)
    .map(({text, found}) => ({role: found?.[0], text: found?.[1] ?? text}))
    .filter(term => term.role !== 'filler');
  const clauses = [{link: '', words: []}];
  for (const term of withPairsJoined(terms)) {
    if (LINKS.includes(term.role) || /^[,;()]$/.test(term.text)) {
      clauses.push({link: term.text, words: []});
    } else {
      clauses[clauses.length - 1].words.push(term);
    }
  }
  return clauses
    .map(({link, words}) => {
      const text = words.length ? phrase(words, writing) : '';
      // "~なし" follows its noun.
      return link.startsWith('~') ? text + link.slice(1) : `${link} ${text}`;
    })
    .join(' ')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,;)])|(?<=\() |(?<=[一-鿿]) (?=[一-鿿])/g, '')
    .trim();
};
