// Reads the text files under glossary/. Their format is in docs/translation.md.
import {readFileSync, readdirSync} from 'node:fs';
import {singular} from '../../src/engine/translation/inflect.js';
import {fromRoot} from '../lib/files.mjs';

export const COLUMNS = 'en ja zh ko th vi id es fr it de pt tr ru'.split(' ');

const linesOf = file =>
  readFileSync(fromRoot('glossary', file), 'utf8')
    .split('\n')
    .map((text, i) => ({text: text.trim(), place: `glossary/${file}:${i + 1}`}))
    .filter(({text}) => text && !text.startsWith('#'));

const formsOf = cell =>
  cell
    .split(',')
    .map(form => form.trim())
    .filter(Boolean);

/** Every shared concept: {role, english, forms: {lang: string[]}, edible}. */
export const readConcepts = () =>
  readdirSync(fromRoot('glossary/concepts'))
    .sort()
    .flatMap(file => {
      let role;
      return linesOf(`concepts/${file}`).flatMap(({text, place}) => {
        if (text.startsWith('[')) {
          role = text.slice(1, -1);
          return [];
        }
        const cells = text.split('|').map(formsOf);
        if (cells.length !== COLUMNS.length) {
          throw new Error(
            `${place} has ${cells.length} of ${COLUMNS.length} columns`,
          );
        }
        const forms = Object.fromEntries(
          COLUMNS.map((lang, i) => [lang, cells[i]]),
        );
        const [english] = forms.en;
        forms.en = forms.en.map(singular);
        return {
          role,
          english,
          forms,
          edible: file.startsWith('food') && role !== 'part',
        };
      });
    });

/** A file of "@setting value" and "form, form = meaning" lines. */
export const readWordList = file => {
  const settings = {};
  const entries = [];
  for (const {text, place} of linesOf(file)) {
    if (text.startsWith('@')) {
      const [name, ...value] = text.slice(1).split(' ');
      settings[name] = value.join(' ');
    } else {
      const [forms, gloss, extra] = text.split('=');
      if (!gloss?.trim() || extra !== undefined) {
        throw new Error(`${place} is not "form, form = meaning"`);
      }
      const groups = gloss.includes('*')
        ? formsOf(forms).map(form => [form])
        : [formsOf(forms)];
      entries.push(
        ...groups.map(group => ({
          forms: group,
          gloss: gloss.trim().replace('*', group[0]),
        })),
      );
    }
  }
  return {settings, entries};
};
