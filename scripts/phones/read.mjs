// Reads the project's files, by paths from its root.
import assert from 'node:assert/strict';
import {execFile} from 'node:child_process';
import {existsSync, readFileSync, readdirSync} from 'node:fs';
import path from 'node:path';
import {promisify} from 'node:util';
import {DOMParser, onErrorStopParsing} from '@xmldom/xmldom';
import plist from 'plist';
import {fromRoot} from '../lib/files.mjs';

export const OUTPUT = fromRoot('.cache/phones');

export const text = file => readFileSync(fromRoot(file), 'utf8');

export const exists = file => existsSync(fromRoot(file));

export const filesIn = (folder, pattern) =>
  readdirSync(fromRoot(folder), {recursive: true})
    .map(name => `${folder}/${name.replaceAll(path.sep, '/')}`)
    .filter(file => pattern.test(file));

export const parseXml = source =>
  new DOMParser({onError: onErrorStopParsing}).parseFromString(
    source,
    'text/xml',
  );

export const xml = file => parseXml(text(file));

export const elements = (node, tag) => [...node.getElementsByTagName(tag)];

export const nameOf = element => element.getAttribute('android:name');

export const propertyList = file => {
  // The plist package forgives broken XML.
  xml(file);
  return plist.parse(text(file));
};

/** The first group of each match. */
export const matches = (source, pattern) =>
  [...source.matchAll(pattern)].map(match => match[1]);

export const run = (program, ...args) =>
  promisify(execFile)(program, args, {cwd: fromRoot(), maxBuffer: Infinity});

export const node = (...args) => run(process.execPath, ...args);

export const reactNative = (...args) =>
  node('node_modules/react-native/cli.js', ...args);

/** What autolinking finds. */
export const autolinking = JSON.parse((await reactNative('config')).stdout);

/** The folders of the libraries with native code for 'android' or 'ios'. */
export const nativeLibraries = platform =>
  Object.values(autolinking.dependencies)
    .filter(({platforms}) => platforms[platform])
    .map(({name}) => `node_modules/${name}`);

export const assertHolds = (file, part) =>
  assert(text(file).includes(part), `${file} lacks ${part}`);

export const assertNone = (faults, heading) =>
  assert(faults.length === 0, [`${heading}:`, ...faults].join('\n'));

export const assertSame = (actual, expected) =>
  assert.deepEqual([...new Set(actual)].sort(), [...new Set(expected)].sort());
