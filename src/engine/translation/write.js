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
  const counts = textsOf(({text}) => /^\d+$/.test(text));
  const rest = textsOf(term => !isNoun(term) && !counts.includes(term.text));
  const compound = nouns.length
    ? [join(nouns, linker ? ` ${linker} ` : space)]
    : [];
  return join([...counts, ...compound, ...rest], space);
};

/** Terms that the pack lacks, such as the names of dishes, stay as they are. */
export const fromEnglish = (english, writing) => {
  const lookUp = term =>
    Object.hasOwn(writing.terms, term) ? writing.terms[term] : undefined;
  const clauses = [{link: '', terms: []}];
  for (const {text, found} of englishTerms(english, lookUp)) {
    const [role, translation] = found ?? [];
    if (LINKS.includes(role) || /^[,;()]$/.test(text)) {
      clauses.push({link: translation ?? text, terms: []});
    } else if (role !== 'filler') {
      clauses[clauses.length - 1].terms.push({role, text: translation ?? text});
    }
  }
  return clauses
    .map(({link, terms}) => {
      const text = terms.length ? phrase(terms, writing) : '';
      // "~なし" follows its noun.
      return link.startsWith('~') ? text + link.slice(1) : `${link} ${text}`;
    })
    .join(' ')
    .replace(/ +/g, ' ')
    .replace(/ (?=[,;)])|(?<=\() /g, '')
    .trim();
};
