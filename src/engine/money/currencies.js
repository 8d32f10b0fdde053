import data from './generated/currencies.js';

const {currencies, byRegion} = data;

/** Every currency in use today, by ISO 4217 code. */
export const CURRENCY_CODES = Object.keys(currencies).sort();

export const isCurrency = code => Object.hasOwn(currencies, code);

export const currencyOfRegion = region => byRegion[region];

// Saved records may name a currency that has since been withdrawn.
const withdrawn = code => ({
  name: code,
  symbol: code,
  localSymbol: code,
  digits: 2,
  legalDigits: 2,
  places: [],
});

/**
 * `symbol` is safe abroad (MX$), `localSymbol` is what shops print ($).
 * `digits` are the minor units in daily use, `legalDigits` those of ISO 4217.
 */
export const currencyInfo = code => currencies[code] ?? withdrawn(code);

const localSymbolOwners = new Map();
for (const {localSymbol} of Object.values(currencies)) {
  localSymbolOwners.set(
    localSymbol,
    (localSymbolOwners.get(localSymbol) ?? 0) + 1,
  );
}

// Signs this new are missing from the fonts of most phones.
const NEW_SIGNS = /[\u20c0-\u20cf]/;

/** The shortest sign that names this currency and no other. */
export const currencySign = code => {
  const {symbol, localSymbol} = currencyInfo(code);
  const localIsClear =
    localSymbolOwners.get(localSymbol) === 1 &&
    !/^[A-Z]$/.test(localSymbol) &&
    !NEW_SIGNS.test(localSymbol);
  return symbol === code && localIsClear ? localSymbol : symbol;
};

const fold = text =>
  text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase().trim();

/** Codes that match by code, sign, name or country, the closest first. */
export const searchCurrencies = query => {
  const wanted = fold(query);
  const rank = code => {
    const {name, localSymbol, places} = currencyInfo(code);
    const phrases = [name, ...places].map(fold);
    return [
      fold(code).startsWith(wanted),
      fold(localSymbol) === wanted,
      phrases.some(phrase => ` ${phrase}`.includes(` ${wanted}`)),
    ].indexOf(true);
  };
  return CURRENCY_CODES.map(code => ({code, rank: rank(code)}))
    .filter(match => match.rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(match => match.code);
};
