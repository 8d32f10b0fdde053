// Builds one language pack per language from glossary/, with the manifest and the language clues.
import {createHash} from 'node:crypto';
import {rmSync} from 'node:fs';
import {fromRoot, writeDataModule, writeProjectFile} from '../lib/files.mjs';
import {buildReading, buildWriting} from '../packs/buildPack.mjs';
import {
  characterVariants,
  dictionaryEntries,
  toTraditional,
} from '../packs/chinese.mjs';
import {buildClues} from '../packs/clues.mjs';
import {COLUMNS, readConcepts, readWordList} from '../packs/glossary.mjs';
import {createMeanings} from '../packs/meanings.mjs';

export default () => {
  const concepts = readConcepts();
  const {piecesOf, termsOf} = createMeanings(concepts);
  const withPieces = entries =>
    entries.map(({forms, gloss}) => ({forms, pieces: piecesOf(gloss)}));
  const international = withPieces(readWordList('international.txt').entries);
  const isFoodGloss = gloss => termsOf(gloss).at(-1)?.found?.edible;

  const languages = COLUMNS.map(code => {
    const {settings, entries} = readWordList(`languages/${code}.txt`);
    const own = withPieces(entries);
    const shared = concepts.map(({role, english, forms}) => ({
      forms: forms[code],
      pieces: [[role, english]],
    }));
    const borrowed = settings.scripts === 'latin' ? international : [];
    return {
      code,
      settings,
      own,
      shared,
      entries: [...own, ...shared, ...borrowed],
    };
  });

  rmSync(fromRoot('generated/packs'), {recursive: true, force: true});
  const manifest = {};
  for (const {code, settings, own, shared, entries: written} of languages) {
    const longTail =
      code === 'zh' ? withPieces(dictionaryEntries(isFoodGloss)) : [];
    const entries = [...written, ...longTail];
    const variants = settings.scripts.includes('han')
      ? characterVariants(code, entries)
      : {};
    const vocabulary = {settings, entries: [...shared, ...own]};
    const text = JSON.stringify({
      reading: buildReading({settings, entries, variants}),
      writing: {
        ...(code !== 'en' && {[code]: buildWriting(vocabulary)}),
        ...(code === 'zh' && {
          'zh-Hant': buildWriting(vocabulary, toTraditional),
        }),
      },
    });
    const sha256 = createHash('sha256').update(text).digest('hex');
    // The name changes with the content, so a host can serve several app versions.
    const file = `${code}-${sha256.slice(0, 8)}.json`;
    writeProjectFile(`generated/packs/${file}`, text);
    manifest[code] = {lang: code, file, bytes: Buffer.byteLength(text), sha256};
  }
  writeDataModule('src/engine/translation/generated/manifest.js', manifest);
  writeDataModule(
    'src/engine/translation/generated/clues.js',
    buildClues(languages),
  );
};
