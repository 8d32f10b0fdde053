import {readFile} from 'node:fs/promises';
import manifest from '../../src/engine/translation/generated/manifest.js';
import {createPageTranslator} from '../../src/engine/translation/pageTranslator.js';
import {fromRoot} from './files.mjs';

/** The app's `translate`, with every pack read from generated/packs. */
export const createNodeTranslator = () =>
  createPageTranslator(lang =>
    readFile(fromRoot('generated/packs', manifest[lang].file), 'utf8'),
  );
