// The little that the app must know of each language to offer the right pack.
import {clueOf, pairCluesOf} from '../../src/engine/translation/clue.js';
import {OTHER_SCRIPTS} from '../../src/engine/translation/regions.js';
import {tidy, wordsOf} from '../../src/engine/translation/spelling.js';
import {toTraditional} from './chinese.mjs';
import {readWordList} from './glossary.mjs';

const knownOf = forms => {
  const clues = forms.flatMap(form => {
    const words = wordsOf(tidy(form));
    return [...words.map(word => clueOf(word.text)), ...pairCluesOf(words)];
  });
  // One string per initial keeps the app's start-up and each search short.
  const known = {};
  for (const clue of [...new Set(clues)].sort()) {
    known[clue[0]] = `${known[clue[0]] ?? ' '}${clue} `;
  }
  return known;
};

const formsOf = entries => entries.flatMap(entry => entry.forms);

// The "con" of "chili con carne" is no clue to every language that borrows the name.
const withoutSmallWords = form =>
  form
    .split(' ')
    .filter(word => word === form || word.length > 3)
    .join(' ');

/** `languages` are the supported ones: {code, settings, own, shared, borrowed}. */
export const buildClues = languages => {
  const others = readWordList('clues.txt');
  const everyday = code =>
    formsOf(others.entries.filter(({gloss}) => gloss === code));
  const supported = languages.map(
    ({code, settings, own, shared, borrowed}) => ({
      code,
      letters: settings.letters,
      compounds: 'compounds' in settings,
      forms: [
        ...formsOf([...shared, ...own]),
        ...formsOf(borrowed).map(withoutSmallWords),
        ...everyday(code),
      ],
    }),
  );
  const unsupported = Object.entries(others.settings).map(
    ([code, letters]) => ({
      code,
      letters,
      forms: everyday(code),
    }),
  );
  const all = [...supported, ...unsupported];
  const writtenIn = script =>
    all
      .filter(({forms}) => wordsOf(forms.join(' '))[0].script === script)
      .map(({forms, ...language}) => ({...language, known: knownOf(forms)}));
  const han = formsOf(supported)
    .join('')
    .match(/\p{Script=Han}/gu)
    .join('');
  const names = new Intl.DisplayNames('en', {type: 'language'});
  const codes = [...all.map(({code}) => code), ...Object.keys(OTHER_SCRIPTS)];
  return {
    alphabets: {latin: writtenIn('latin'), cyrillic: writtenIn('cyrillic')},
    han: [...new Set(han + [...han].map(toTraditional).join(''))].join(''),
    names: Object.fromEntries(codes.map(code => [code, names.of(code)])),
  };
};
