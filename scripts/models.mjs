// Fetches the recognition models and prepares them in models/. See docs/models.md.
// Usage: npm run models -- [--release] [--from FOLDER]
import {parseArgs} from 'node:util';
import {ensureModels} from './models/ensureModels.mjs';

try {
  const {values} = parseArgs({
    options: {release: {type: 'boolean'}, from: {type: 'string'}},
  });
  await ensureModels(values);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
