// Finds what a bundle uses and Hermes lacks. Node and browsers have it all, so no test would notice.
import assert from 'node:assert/strict';
import {SourceMap} from 'node:module';
import {parseSync, traverse} from '@babel/core';
import {packageData} from '../lib/files.mjs';

// Each global of this line of Hermes with its static members, as the engine itself lists them.
// Intl is as its documentation gives it for phones.
const HERMES_LINE = '250829098.';
const BUILTINS = packageData('./scripts/phones/hermesBuiltins.json');

// Hermes has formatToParts on Android alone.
const MISSING_METHODS = new Set([
  'formatToParts',
  'getOrInsert',
  'getOrInsertComputed',
  'toBase64',
  'toSorted',
  'transferToFixedLength',
]);

const FROM_REACT_NATIVE = new Set(
  `__d __r AbortController AbortSignal Blob File FileReader FormData Headers Request Response URL
  URLSearchParams WebSocket XMLHttpRequest arguments cancelAnimationFrame cancelIdleCallback
  clearImmediate clearInterval clearTimeout console fetch navigator performance process
  queueMicrotask requestAnimationFrame requestIdleCallback setImmediate setInterval setTimeout
  window`.split(/\s+/),
);

// Read in each library: phones never reach these uses.
const UNREACHED = {
  // Behind its own test for streaming requests.
  axios: ['ReadableStream'],
  // Conversions between tensors and a browser's images.
  'onnxruntime-common': ['Image', 'OffscreenCanvas'],
  // Its web and Jest branches.
  'react-native-reanimated': ['jest', 'location'],
  // Set on the global object just before it is read.
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  // The app passes its own source of random bytes.
  uuid: ['crypto'],
  // Counting graphemes and words, which no schema does.
  valibot: ['Intl.Segmenter'],
};

const packageOf = file =>
  file?.match(/.*node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1];

const isFree = path =>
  path.isIdentifier() && !path.scope.hasBinding(path.node.name, true);

/** The missing global, static member or method that a node names, if any. */
const missingAt = path => {
  if (path.isIdentifier()) {
    const {name} = path.node;
    const known = Object.hasOwn(BUILTINS, name) || FROM_REACT_NATIVE.has(name);
    return !known && isFree(path) && name;
  }
  const {object, property, computed} = path.node;
  if (computed) {
    return false;
  }
  if (MISSING_METHODS.has(property.name)) {
    return property.name;
  }
  const members = Object.hasOwn(BUILTINS, object.name) && BUILTINS[object.name];
  return (
    members &&
    isFree(path.get('object')) &&
    !members.split(' ').includes(property.name) &&
    // What every function has, such as prototype and hasOwnProperty.
    !(property.name in Function) &&
    `${object.name}.${property.name}`
  );
};

// A missing member is only undefined, so looking at it is a test for it; calling it is a use.
const isTest = path =>
  path.parent.operator === 'typeof' ||
  (!path.isIdentifier() &&
    !['callee', 'object', 'init', 'arguments'].includes(
      path.listKey ?? path.key,
    ));

/** Each use as "name in file", except in files that also test for that name. */
export const missingFromHermes = (bundle, sourceMap) => {
  assert(
    packageData('hermes-compiler/package.json').version.startsWith(HERMES_LINE),
    'React Native has a new Hermes. Update scripts/phones/hermesBuiltins.json.',
  );
  const map = new SourceMap(sourceMap);
  const used = new Set();
  const tested = new Set();
  const visit = path => {
    const name = missingAt(path);
    if (!name) {
      return;
    }
    const {line, column} = path.node.loc.start;
    const file = map.findEntry(line - 1, column).originalSource;
    const library = packageOf(file);
    // React Native and Metro are made for Hermes, and use globals that their native side adds.
    const own = !file || /^(react-native|metro-runtime)$/.test(library);
    if (!own && !UNREACHED[library]?.includes(name)) {
      (isTest(path) ? tested : used).add(`${name} in ${file}`);
    }
  };
  traverse(parseSync(bundle, {configFile: false, sourceType: 'script'}), {
    ReferencedIdentifier: visit,
    MemberExpression: visit,
  });
  return [...used].filter(use => !tested.has(use));
};
