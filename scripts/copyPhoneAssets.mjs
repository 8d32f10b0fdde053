// Gradle and Xcode run this to put the models, fonts and language packs into the app.
// Usage: node scripts/copyPhoneAssets.mjs [--release] FOLDER
import {cpSync, rmSync} from 'node:fs';
import path from 'node:path';
import {parseArgs} from 'node:util';
import {fromRoot, packageData} from './lib/files.mjs';
import {MODELS_FOLDER, ensureModels} from './models/ensureModels.mjs';

const SOURCES = {
  models: MODELS_FOLDER,
  fonts: fromRoot('generated/fonts'),
  packs: packageData('./app.json').packsUrl
    ? null
    : fromRoot('generated/packs'),
};

try {
  const {values, positionals} = parseArgs({
    options: {release: {type: 'boolean'}},
    allowPositionals: true,
  });
  await ensureModels(values);
  for (const [name, source] of Object.entries(SOURCES)) {
    const target = path.join(positionals[0], name);
    rmSync(target, {recursive: true, force: true});
    if (source) {
      cpSync(source, target, {recursive: true});
    }
  }
} catch (error) {
  // Xcode lists a line that starts this way among the build's errors.
  console.error(`error: ${error.message}`);
  process.exitCode = 1;
}
