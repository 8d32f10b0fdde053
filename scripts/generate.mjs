// Builds the git-ignored generated/ folders from data packages. Runs after npm install.
// Usage: node scripts/generate.mjs [GENERATOR...]
import {readdirSync} from 'node:fs';
import path from 'node:path';

const folder = new URL('./generators/', import.meta.url);
const named = process.argv.slice(2);
const all = readdirSync(folder)
  .filter(file => file.endsWith('.mjs'))
  .map(file => path.basename(file, '.mjs'));

// Other generators import the currency table, so it goes first.
for (const name of named.length ? named : new Set(['currencies', ...all])) {
  const {default: generate} = await import(new URL(`${name}.mjs`, folder));
  await generate();
}
