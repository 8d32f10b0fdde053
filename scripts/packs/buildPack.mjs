import {singular} from '../../src/engine/translation/inflect.js';
import {
  keyRules,
  tidy,
  wordsOf,
} from '../../src/engine/translation/spelling.js';
import {withUsualMeat} from '../../src/engine/translation/usualMeat.js';

const THAI_TONES = /[\u0e47-\u0e4c]/g;

/** The half of a pack that reads a language. Earlier entries win over later ones. */
export const buildReading = ({settings, entries, variants}) => {
  const rules = {endings: settings.endings, variants};
  const {plain, stem} = keyRules(rules);
  const scripts = settings.scripts.split(' ');
  const between = ['latin', 'cyrillic'].includes(scripts[0]) ? ' ' : '';
  const meanings = new Map();
  const byKey = new Map();

  const add = (form, pieces) => {
    const words = wordsOf(tidy(form));
    const plains = words.map(word => plain(word.text));
    const spelling = words
      .map(({text, script}, i) => (script === 'han' ? plains[i] : text))
      .join(between)
      .replaceAll('İ', 'i')
      .toLowerCase();
    const meaning = JSON.stringify(
      form.startsWith('~') ? [['after', pieces[0][1]]] : pieces,
    );
    // "heiß" loses its last letter to the endings, but is itself the stem of "heißen".
    const ownStem = plains.length === 1 && plains[0];
    for (const key of [plains.map(stem).join(''), ownStem]) {
      const known = byKey.get(key) ?? [];
      if (key && !known.some(([, other = key]) => other === spelling)) {
        const index = meanings.get(meaning) ?? meanings.size;
        meanings.set(meaning, index);
        byKey.set(key, [
          ...known,
          spelling === key ? [index] : [index, spelling],
        ]);
      }
    }
  };
  // Thai is read again without its tone marks, the first thing that a recogniser loses.
  for (const respell of [form => form, form => form.replace(THAI_TONES, '')]) {
    for (const {forms, pieces} of entries) {
      forms.forEach(form => add(respell(form), pieces));
    }
  }
  return {
    ...rules,
    scripts,
    compounds: 'compounds' in settings,
    tonal: 'tonal' in settings,
    headFirst: settings.order === 'head-first',
    meanings: [...meanings.keys()].map(meaning => JSON.parse(meaning)),
    entries: Object.fromEntries(byKey),
  };
};

/** The half of a pack that writes a language: each English term's role and first form. */
export const buildWriting = ({settings, entries}, convert = text => text) => {
  const terms = new Map();
  for (const {forms, pieces, synonyms = []} of entries) {
    const [[role, english, note], ...more] = pieces;
    const isTerm =
      english && !note && !more.length && !['tail', 'after'].includes(role);
    for (const name of isTerm ? [singular(english), ...synonyms] : []) {
      const term = withUsualMeat(name).toLowerCase();
      const isPluralOfKnown =
        !synonyms.length && terms.has(term.replace(/e?s$/, ''));
      if (!terms.has(term) && !isPluralOfKnown) {
        terms.set(term, [role, convert(forms[0])]);
      }
    }
  }
  return {
    headFirst: settings.order === 'head-first',
    linker: settings.linker,
    space: 'unspaced' in settings ? '' : ' ',
    terms: Object.fromEntries(terms),
  };
};
