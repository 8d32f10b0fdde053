import {fromRoot} from '../lib/files.mjs';
import {missingFromHermes} from './hermes.mjs';
import {OUTPUT, assertNone, reactNative, run, text} from './read.mjs';

const HERMESC = {
  linux: 'linux64-bin/hermesc',
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
}[process.platform];

const NOT_FOR_PHONES =
  /\.web\.js$|\/testing\/|node_modules\/(react-native-web|react-dom|onnxruntime-(web|node)|comlink)\//;

// As Gradle and Xcode ask for it.
const build = async platform => {
  const bundle = `${OUTPUT}/${platform}.js`;
  await reactNative(
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  );
  const compiling = run(
    fromRoot('node_modules/hermes-compiler/hermesc', HERMESC),
    ...['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
  );
  const sourceMap = JSON.parse(text(`${bundle}.map`));
  const missing = missingFromHermes(text(bundle), sourceMap);
  await compiling;
  assertNone(
    sourceMap.sources.filter(file => NOT_FOR_PHONES.test(file)),
    `The ${platform} bundle holds code for browsers or tests`,
  );
  assertNone(missing, `The ${platform} bundle uses what Hermes lacks`);
};

export default {
  // Side by side, since much of each build keeps only one core busy.
  'Both: the release bundles compile, and use only what Hermes has': () =>
    Promise.all(['android', 'ios'].map(build)),
};
