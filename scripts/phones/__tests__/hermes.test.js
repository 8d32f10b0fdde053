import {transformSync} from '@babel/core';
import {missingFromHermes} from '../hermes.mjs';

const missingIn = source => {
  const {code, map} = transformSync(source, {
    configFile: false,
    sourceMaps: true,
    sourceFileName: 'app.js',
  });
  return missingFromHermes(code, map);
};

test.each([
  ['new TextDecoder()', 'TextDecoder'],
  ['structuredClone({})', 'structuredClone'],
  ['[].toSorted()', 'toSorted'],
  ['Object.groupBy([], String)', 'Object.groupBy'],
  ['const {call} = Array.fromAsync', 'Array.fromAsync'],
  ['new Intl.PluralRules()', 'Intl.PluralRules'],
])('finds %s', (source, name) => {
  expect(missingIn(source)).toEqual([`${name} in app.js`]);
});

test.each([
  'setTimeout(() => Object.hasOwn({}, [].findLast(Boolean)))',
  "typeof crypto !== 'undefined' && crypto.randomUUID()",
  'Object.groupBy && Object.groupBy([], String)',
  'const structuredClone = value => value; structuredClone(1)',
])('lets %s pass', source => {
  expect(missingIn(source)).toEqual([]);
});
