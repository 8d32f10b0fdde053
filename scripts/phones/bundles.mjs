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

const checkBundle = platform => () => {
  const bundle = `${OUTPUT}/${platform}.js`;
  // As Gradle and Xcode ask for it.
  reactNative(
    ...['bundle', '--platform', platform, '--entry-file', 'index.js'],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', bundle, '--sourcemap-output', `${bundle}.map`],
  );
  run(
    fromRoot('node_modules/hermes-compiler/hermesc', HERMESC),
    ...['-O', '-w', '-emit-binary', '-out', `${bundle}.hbc`, bundle],
  );
  const sourceMap = JSON.parse(text(`${bundle}.map`));
  assertNone(
    sourceMap.sources.filter(file => NOT_FOR_PHONES.test(file)),
    'Code for browsers or tests',
  );
  assertNone(missingFromHermes(text(bundle), sourceMap), 'Hermes lacks');
};

export default {
  'Android: the release bundle compiles, and uses only what Hermes has':
    checkBundle('android'),
  'iOS: the release bundle compiles, and uses only what Hermes has':
    checkBundle('ios'),
};
