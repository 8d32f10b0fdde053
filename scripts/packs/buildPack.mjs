import {
  keyRules,
  tidy,
  wordsOf,
} from '../../src/engine/translation/spelling.js';

/** The half of a pack that reads a language. Earlier entries win over later ones. */
export const buildReading = ({settings, entries, variants}) => {
  const rules = {endings: settings.endings, variants};
  const {plain, stem} = keyRules(rules);
  const scripts = settings.scripts.split(' ');
  const between = ['latin', 'cyrillic'].includes(scripts[0]) ? ' ' : '';
  const meanings = new Map();
  const byKey = new Map();
  for (const {forms, pieces} of entries) {
    for (const form of forms) {
      const meaning = JSON.stringify(
        form.startsWith('~') ? [['after', pieces[0][1]]] : pieces,
      );
      const words = wordsOf(tidy(form));
      const key = words.map(word => stem(plain(word.text))).join('');
      const spelling = words
        .map(({text, script}) => (script === 'han' ? plain(text) : text))
        .join(between)
        .replaceAll('İ', 'i')
        .toLowerCase();
      const known = byKey.get(key) ?? [];
      if (key && !known.some(([, other = key]) => other === spelling)) {
        if (!meanings.has(meaning)) {
          meanings.set(meaning, meanings.size);
        }
        const index = meanings.get(meaning);
        byKey.set(key, [
          ...known,
          spelling === key ? [index] : [index, spelling],
        ]);
      }
    }
  }
  return {
    ...rules,
    scripts,
    headFirst: settings.order === 'head-first',
    meanings: [...meanings.keys()].map(meaning => JSON.parse(meaning)),
    entries: Object.fromEntries(byKey),
  };
};

/** The half of a pack that writes a language: each English term's role and first form. */
export const buildWriting = ({settings, entries}, convert = text => text) => {
  const terms = new Map();
  for (const {forms, pieces} of entries) {
    const [[role, english, note], ...more] = pieces;
    const term = english?.replace(/\(e?s\)/, '').toLowerCase();
    const isTerm =
      term && !note && !more.length && !['tail', 'after'].includes(role);
    if (isTerm && forms.length && !terms.has(term)) {
      terms.set(term, [role, convert(forms[0])]);
    }
  }
  return {
    headFirst: settings.order === 'head-first',
    linker: settings.linker,
    space: 'unspaced' in settings ? '' : ' ',
    terms: Object.fromEntries(terms),
  };
};
