// Turns a glossary's plain English into pieces of meaning: [role, text, note?].
import {englishTerms} from '../../src/engine/translation/terms.js';
import {withUsualMeat} from '../../src/engine/translation/usualMeat.js';

const MARKED = /^\[(\w+)\] ?(.*)$/;
const NAMED = /^([^:]+): (.+)$/;
// These stay with their noun: "chicken green curry", not "green chicken curry".
const NAMES_A_KIND = /^(?:red|green|white|black|yellow|thin|thick|[A-Z].*)$/;
const LOOKS_LIKE_TRAIT = /(?:[^e]ed|-style|-free|less)$/;

export const createMeanings = concepts => {
  const byEnglish = new Map(
    concepts.map(concept => [concept.forms.en[0].toLowerCase(), concept]),
  );
  const termsOf = english =>
    englishTerms(english, term => byEnglish.get(withUsualMeat(term))).map(
      ({text, found}) => ({
        text,
        found,
        role: found?.role ?? (LOOKS_LIKE_TRAIT.test(text) ? 'trait' : 'food'),
      }),
    );
  const textOf = terms =>
    terms
      .map(term => term.text)
      .join(' ')
      .replace(/ ,/g, ',');

  /** "grilled pork skewer with salt" is a prefix, a dish and a tail, which can each move. */
  const piecesOf = gloss => {
    const [, role, marked] = gloss.match(MARKED) ?? [];
    const [, name, note] = (marked ?? gloss).match(NAMED) ?? [];
    if (name) {
      return [[role ?? 'dish', name, note]];
    }
    if (role) {
      return [marked ? [role, marked] : [role]];
    }
    const concept = byEnglish.get(gloss.toLowerCase());
    if (concept) {
      return [[concept.role, concept.english]];
    }
    const terms = termsOf(gloss);
    const linkAt = terms.findIndex(term => term.role === 'link');
    const main = linkAt < 0 ? terms : terms.slice(0, linkAt);
    const nounAt = main.findIndex(
      (term, i) =>
        !['trait', 'and'].includes(term.role) ||
        (NAMES_A_KIND.test(term.text) &&
          main[i + 1] &&
          !['trait', 'and'].includes(main[i + 1].role)),
    );
    const traits = nounAt < 0 ? main : main.slice(0, nounAt);
    const nouns = main.slice(traits.length);
    const lastRole = nouns.at(-1)?.role;
    const isWhole = nouns.length > 1 && lastRole === 'part';
    return [
      [nouns.length ? 'prefix' : 'trait', textOf(traits)],
      [isWhole ? 'food' : lastRole, textOf(nouns)],
      ['tail', textOf(terms.slice(main.length))],
    ].filter(([, text]) => text);
  };

  return {piecesOf, termsOf};
};
