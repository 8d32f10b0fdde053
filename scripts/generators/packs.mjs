// Builds one language pack per language from glossary/, with the manifest and the language clues.
import {createHash} from 'node:crypto';
import {rmSync} from 'node:fs';
import {fromRoot, writeDataModule, writeProjectFile} from '../lib/files.mjs';
import {buildReading, buildWriting} from '../packs/buildPack.mjs';
import {
  characterVariants,
  cityEntries,
  dictionaryEntries,
  toTraditional,
} from '../packs/chinese.mjs';
import {buildClues} from '../packs/clues.mjs';
import {COLUMNS, readConcepts, readWordList} from '../packs/glossary.mjs';
import {createMeanings} from '../packs/meanings.mjs';

/**
 * A language's own list overrides a concept of the same spelling, but an inflected word is
 * likelier the everyday concept. A tonal language ranks its own readings of unaccented text.
 */
const byPriority = (own, shared, settings) => {
  if ('tonal' in settings) {
    return [...own, ...shared];
  }
  const overridden = new Set(own.flatMap(entry => entry.forms));
  const isKept = form => !overridden.has(form.toLowerCase());
  return [
    ...shared.map(entry => ({...entry, forms: entry.forms.filter(isKept)})),
    ...own,
  ];
};

const readLanguages = () => {
  const concepts = readConcepts();
  const {piecesOf, termsOf} = createMeanings(concepts);
  const withPieces = entries =>
    entries.map(({forms, gloss}) => ({forms, pieces: piecesOf(gloss)}));
  const conceptsIn = code =>
    concepts.map(({role, english, forms}) => ({
      forms: forms[code],
      pieces: [[role, english]],
      synonyms: forms.en,
    }));
  const international = withPieces(readWordList('international.txt').entries);
  const englishLoans = conceptsIn('en').map(entry => ({
    ...entry,
    forms: entry.forms.filter(form => form.length > 3),
  }));
  const isFoodGloss = gloss => termsOf(gloss).at(-1)?.found?.edible;

  return COLUMNS.map(code => {
    const {settings, entries} = readWordList(`languages/${code}.txt`);
    const own = withPieces(entries);
    const shared = conceptsIn(code);
    const isLatin = settings.scripts === 'latin';
    const borrowed = isLatin ? international : [];
    const written = [...byPriority(own, shared, settings), ...borrowed];
    const longTail = [
      ...(isLatin ? englishLoans : []),
      ...(code === 'zh'
        ? withPieces([
            ...dictionaryEntries(isFoodGloss, written),
            ...cityEntries(),
          ])
        : []),
    ];
    return {code, settings, own, shared, borrowed, written, longTail};
  });
};

const packText = ({code, settings, own, shared, written, longTail}) => {
  const entries = [...written, ...longTail];
  const variants = settings.twins
    ? characterVariants(code, entries, settings.twins)
    : {};
  const vocabulary = {settings, entries: [...shared, ...own]};
  return JSON.stringify({
    reading: buildReading({settings, entries, variants}),
    writing: {
      ...(code !== 'en' && {[code]: buildWriting(vocabulary)}),
      ...(code === 'zh' && {
        'zh-Hant': buildWriting(vocabulary, toTraditional),
      }),
    },
  });
};

export default () => {
  const languages = readLanguages();
  const texts = languages.map(packText);
  rmSync(fromRoot('generated/packs'), {recursive: true, force: true});
  const manifest = {};
  languages.forEach(({code: lang}, i) => {
    const sha256 = createHash('sha256').update(texts[i]).digest('hex');
    // The name changes with the content, so a host can serve several app versions.
    const file = `${lang}-${sha256.slice(0, 8)}.json`;
    writeProjectFile(`generated/packs/${file}`, texts[i]);
    manifest[lang] = {lang, file, bytes: Buffer.byteLength(texts[i]), sha256};
  });
  writeDataModule('src/engine/translation/generated/manifest.js', manifest);
  writeDataModule(
    'src/engine/translation/generated/clues.js',
    buildClues(languages),
  );
};
