// Prints each pack's size, load time and time per line. Run it with node --jitless, as Hermes has no JIT.
import {readFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {detectLanguages} from '../../src/engine/translation/detect.js';
import manifest from '../../src/engine/translation/generated/manifest.js';
import {openPack, translateLine} from '../../src/engine/translation/index.js';
import {fromRoot} from '../lib/files.mjs';
import {readConcepts} from './glossary.mjs';

// react-native-fs hands a file over as base64, and decodes it with this package.
const {Buffer: PhoneBuffer} = createRequire(
  fromRoot('node_modules/@dr.pogodin/react-native-fs/package.json'),
)('buffer/');
const LINES = 200;

const cpuMs = work => {
  const before = process.cpuUsage();
  work();
  const {user, system} = process.cpuUsage(before);
  return (user + system) / 1000;
};

const foods = readConcepts().filter(concept => concept.edible);
const linesIn = lang =>
  Array.from({length: LINES}, (_, i) => {
    const words = [1, 7, 13].map(
      step => foods[(i * step + step) % foods.length].forms[lang][0],
    );
    return `${i}. ${words.join(' ')} ..... 12,50`;
  });

console.table(
  Object.values(manifest).map(({lang, file, bytes}) => {
    const base64 = readFileSync(fromRoot('generated/packs', file), 'base64');
    const lines = linesIn(lang);
    let pack;
    const load = cpuMs(() => {
      pack = openPack(PhoneBuffer.from(base64, 'base64').toString('utf8'));
    });
    const translate = cpuMs(() => {
      detectLanguages(lines, 'EUR');
      lines.forEach(line => translateLine(line, pack));
    });
    return {
      lang,
      kB: Math.round(bytes / 1000),
      'load ms': Math.round(load),
      'line ms': Number((translate / LINES).toFixed(2)),
    };
  }),
);
