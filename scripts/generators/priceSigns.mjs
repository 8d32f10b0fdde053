// What CLDR knows of how each currency is written, for the price reader.
import {readdirSync} from 'node:fs';
import {fromRoot, packageData, writeDataModule} from '../lib/files.mjs';

const LOCALES = 'cldr-numbers-full/main';
const SYMBOL_KEYS = ['symbol', 'symbol-alt-narrow', 'symbol-alt-variant'];
const DIRECTION_MARKS = /[\u200e\u200f\u061c]/g;
const LONGEST_NAME = 24;

const {likelySubtags} = packageData(
  'cldr-core/supplemental/likelySubtags.json',
).supplemental;

const numbersOf = (locale, file) =>
  packageData(`${LOCALES}/${locale}/${file}.json`).main[locale].numbers;

const clean = sign => sign.replace(DIRECTION_MARKS, '').replace(/\s/g, ' ');

// One string loads faster than an array of many, and few of them are ever split.
const listOf = values => [...new Set(values)].join('|');

const namesIn = entry =>
  Object.keys(entry ?? {})
    .filter(key => key.startsWith('displayName'))
    .map(key => clean(entry[key]))
    .filter(name => name.length <= LONGEST_NAME);

const mainLocaleOf = (region, locales) => {
  const [language, script] = (likelySubtags[`und-${region}`] ?? 'en').split(
    '-',
  );
  return [
    `${language}-${script}-${region}`,
    `${language}-${region}`,
    `${language}-${script}`,
    language,
    'en',
  ].find(locale => locales.includes(locale));
};

export default async () => {
  const {CURRENCY_CODES} = await import('../../src/engine/money/currencies.js');
  const locales = readdirSync(fromRoot('node_modules', LOCALES));
  const tables = new Map(
    locales.map(locale => [locale, numbersOf(locale, 'currencies').currencies]),
  );
  const symbolsIn = (someLocales, code) =>
    someLocales
      .flatMap(locale =>
        SYMBOL_KEYS.map(key => tables.get(locale)[code]?.[key]),
      )
      .filter(symbol => symbol && symbol !== code)
      .map(clean)
      .filter(symbol => /[\p{L}\p{Sc}]/u.test(symbol));
  const describe = code => {
    // A code begins with its home region, save for shared currencies such as XOF.
    const region = code.slice(0, 2);
    const home = mainLocaleOf(region, locales);
    const regional = locales.filter(locale => locale.endsWith(`-${region}`));
    const anywhere = symbolsIn(locales, code);
    const symbols = [
      ...symbolsIn([home, 'en', ...regional], code),
      ...anywhere.filter(symbol => /\p{Sc}/u.test(symbol)),
    ];
    const names = [
      ...namesIn(tables.get(home)[code]),
      // "Thai baht" is also plain "baht".
      ...namesIn(tables.get('en')[code]).map(name => name.split(' ').at(-1)),
    ].map(name => name.toLowerCase());
    const {decimal, group} = numbersOf(home, 'numbers')[
      'symbols-numberSystem-latn'
    ];
    return {
      symbols: listOf(symbols),
      rareSymbols: listOf(anywhere.filter(symbol => !symbols.includes(symbol))),
      names: listOf(names.filter(name => !/[()]/.test(name))),
      decimal,
      spacedGroups: /\s/.test(group),
    };
  };
  writeDataModule(
    'src/engine/prices/generated/signs.js',
    Object.fromEntries(CURRENCY_CODES.map(code => [code, describe(code)])),
  );
};
