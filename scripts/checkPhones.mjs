// Proves what can be proved of the phone apps without their SDKs. See docs/phones.md.
// Usage: npm run check:phones [-- WORD]   (only the checks whose name holds the word)
import {mkdirSync, rmSync} from 'node:fs';
import agreement from './phones/agreement.mjs';
import android from './phones/android.mjs';
import assets from './phones/assets.mjs';
import bundles from './phones/bundles.mjs';
import ios from './phones/ios.mjs';
import libraries from './phones/libraries.mjs';
import privacy from './phones/privacy.mjs';
import {OUTPUT} from './phones/read.mjs';

const [word = ''] = process.argv.slice(2);
const checks = Object.entries({
  ...android,
  ...ios,
  ...agreement,
  ...privacy,
  ...libraries,
  ...assets,
  ...bundles,
}).filter(([name]) => name.includes(word));

rmSync(OUTPUT, {recursive: true, force: true});
mkdirSync(OUTPUT, {recursive: true});

process.exitCode = checks.length ? 0 : 1;
for (const [name, check] of checks) {
  try {
    await check();
    console.log(`ok    ${name}`);
  } catch (error) {
    console.log(`FAIL  ${name}\n${error.message.replace(/^/gm, '      ')}`);
    process.exitCode = 1;
  }
}
