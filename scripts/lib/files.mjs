import {mkdirSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import path from 'node:path';

export const fromRoot = (...parts) =>
  path.resolve(import.meta.dirname, '../..', ...parts);

/** Loads a JSON file of an installed package, such as "cldr-core/package.json". */
export const packageData = createRequire(fromRoot('package.json'));

export const writeProjectFile = (file, content) => {
  mkdirSync(path.dirname(fromRoot(file)), {recursive: true});
  writeFileSync(fromRoot(file), content);
};

/** Writes data as a module, the one form that Metro, Vite, Jest and Node all import. */
export const writeDataModule = (file, data) =>
  writeProjectFile(file, `export default ${JSON.stringify(data)};\n`);
