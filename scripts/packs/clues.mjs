// The little that the app must know of each language to offer the right pack.
import {clueOf} from '../../src/engine/translation/clue.js';
import {OTHER_SCRIPTS} from '../../src/engine/translation/regions.js';
import {tidy, wordsOf} from '../../src/engine/translation/spelling.js';
import {readWordList} from './glossary.mjs';

const knownOf = forms => {
  const starts = wordsOf(tidy(forms.join(' '))).map(word => clueOf(word.text));
  return ` ${[...new Set(starts)].sort().join(' ')} `;
};

/** `languages` are the supported ones: {code, settings, entries}. */
export const buildClues = languages => {
  const others = readWordList('unsupported.txt');
  const all = [
    ...languages.map(({code, settings, entries}) => ({
      code,
      letters: settings.letters,
      forms: entries.flatMap(entry => entry.forms),
    })),
    ...others.entries.map(({forms, gloss: code}) => ({
      code,
      letters: others.settings[code],
      forms,
    })),
  ];
  const writtenIn = script =>
    all
      .filter(({forms}) => wordsOf(forms.join(' '))[0].script === script)
      .map(({code, letters, forms}) => ({
        code,
        letters,
        known: knownOf(forms),
      }));
  const names = new Intl.DisplayNames('en', {type: 'language'});
  const codes = [...all.map(({code}) => code), ...Object.keys(OTHER_SCRIPTS)];
  return {
    alphabets: {latin: writtenIn('latin'), cyrillic: writtenIn('cyrillic')},
    names: Object.fromEntries(codes.map(code => [code, names.of(code)])),
  };
};
