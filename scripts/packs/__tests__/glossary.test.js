import {createHash} from 'node:crypto';
import {readFileSync} from 'node:fs';
import manifest from '../../../src/engine/translation/generated/manifest.js';
import {
  openPack,
  translateLine,
} from '../../../src/engine/translation/index.js';
import {tidy, wordsOf} from '../../../src/engine/translation/spelling.js';
import {fromRoot} from '../../lib/files.mjs';
import {COLUMNS, readConcepts, readWordList} from '../glossary.mjs';

const concepts = readConcepts();

describe.each(COLUMNS)('the %s pack', lang => {
  const bytes = readFileSync(fromRoot('generated/packs', manifest[lang].file));
  const {settings, entries} = readWordList(`languages/${lang}.txt`);
  const nouns = concepts
    .filter(({role}) => ['dish', 'food', 'part'].includes(role))
    .flatMap(concept => concept.forms[lang]);
  const own = entries
    .filter(({gloss}) => !/^\[(filler|link|and|after|unit)/.test(gloss))
    .flatMap(entry => entry.forms);

  it('matches its manifest', () => {
    expect(manifest[lang]).toMatchObject({
      bytes: bytes.length,
      sha256: createHash('sha256').update(bytes).digest('hex'),
    });
  });

  it('has a word for every concept', () => {
    expect(concepts.filter(({forms}) => !forms[lang].length)).toEqual([]);
  });

  it('is written in its own scripts, since anything else in a form is dropped', () => {
    const isStray = form =>
      /\d/.test(form) ||
      wordsOf(tidy(form)).some(
        ({script}) => !settings.scripts.split(' ').includes(script),
      );
    expect([...nouns, ...own].filter(isStray)).toEqual([]);
  });

  it('translates each of its nouns and dishes', () => {
    const pack = openPack(bytes.toString());
    expect(
      [...nouns, ...own].filter(form => !translateLine(form, pack)),
    ).toEqual([]);
  });
});
