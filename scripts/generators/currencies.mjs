// Hermes' Intl differs by phone, so names, symbols and minor units are fixed at build time.
import iso4217 from 'currency-codes';
import {packageData, writeDataModule} from '../lib/files.mjs';

const {fractions, region} = packageData(
  'cldr-core/supplemental/currencyData.json',
).supplemental.currencyData;
const english = packageData('cldr-numbers-full/main/en/currencies.json').main.en
  .numbers.currencies;

const currentTender = entries =>
  entries
    .flatMap(entry => Object.entries(entry))
    .filter(([, use]) => !use._to && use._tender !== 'false')
    .map(([code]) => code);

export default () => {
  const regionNames = new Intl.DisplayNames('en', {type: 'region'});
  const currencies = {};
  const byRegion = {};
  for (const [id, entries] of Object.entries(region)) {
    const codes = currentTender(entries);
    byRegion[id] = codes[0];
    for (const code of codes) {
      currencies[code] ??= {
        name: english[code]?.displayName ?? iso4217.code(code).currency,
        symbol: english[code]?.symbol ?? code,
        localSymbol:
          english[code]?.['symbol-alt-narrow'] ?? english[code]?.symbol ?? code,
        // CLDR leaves out minor units that nobody uses; ISO 4217 has the legal ones.
        digits: Number((fractions[code] ?? fractions.DEFAULT)._digits),
        legalDigits: iso4217.code(code)?.digits ?? 2,
        places: [],
      };
      currencies[code].places.push(regionNames.of(id));
    }
  }
  writeDataModule('src/engine/money/generated/currencies.js', {
    currencies,
    byRegion,
  });
};
