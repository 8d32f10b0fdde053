import {convert} from '../../src/engine/money/convert.js';
import {formatMoney, formatPrice} from '../../src/engine/money/format.js';
import {SAMPLE_RATES} from '../../src/engine/money/sampleRates.js';
import {createNodeTranslator} from '../lib/nodeTranslator.mjs';

const translator = createNodeTranslator();

const translateLabels = async (
  {items, lines, pageCurrency},
  {currency, language},
) => {
  const labels = items.map(item => item.label ?? lines[item.lineIndex].text);
  // The other lines help to tell the page's language.
  const page = [...labels, ...lines.map(({text}) => text)];
  const {texts} = await translator.translate(page, {
    currency: pageCurrency ?? currency,
    to: language,
  });
  return texts;
};

export const reportItems = async (page, options) => {
  const translations = options.language
    ? await translateLabels(page, options)
    : [];
  return page.items.map(
    (
      {label, priceText, amount, currency, qualifiers, guess, incomplete},
      i,
    ) => ({
      originalText: label ? `${label} ${priceText}` : priceText,
      translatedText: translations[i] ?? null,
      amount,
      currency,
      converted: convert(amount, SAMPLE_RATES.rates, currency, options.to),
      qualifiers,
      guess,
      ...(incomplete && {incomplete}),
    }),
  );
};

const NOTES = {
  per: ({unit}) => `per ${unit}`,
  for: ({count}) => `for ${count}`,
  beforeTax: () => 'before tax',
  withTax: () => 'with tax',
  discount: () => 'discount',
  from: () => 'from',
  upTo: () => 'up to',
};

const rowOf = (item, to) => {
  const more = item.incomplete ? '+' : '';
  const notes = [
    ...item.qualifiers.map(qualifier => NOTES[qualifier.kind](qualifier)),
    ...(item.guess ? ['a guess'] : []),
  ];
  return [
    formatPrice(item.amount, item.currency) + more,
    item.converted === null
      ? 'no rate'
      : formatMoney(item.converted, to) + more,
    item.originalText +
      (item.translatedText ? ` = ${item.translatedText}` : '') +
      (notes.length ? ` (${notes.join(', ')})` : ''),
  ];
};

export const tableOf = (name, {items, pageCurrency}, to) => {
  const rows = items.map(item => rowOf(item, to));
  const [priceWidth, convertedWidth] = [0, 1].map(column =>
    rows.reduce((widest, row) => Math.max(widest, row[column].length), 0),
  );
  return (
    [
      items.length
        ? `${name} (sample rates of ${SAMPLE_RATES.date})`
        : `${name}: no prices found`,
      ...(pageCurrency ? [`  This page is in ${pageCurrency}.`] : []),
      ...rows.map(
        ([price, converted, text]) =>
          `  ${price.padStart(priceWidth)} → ${converted.padStart(convertedWidth)}  ${text}`,
      ),
    ]
      // Scanned text must not reach the terminal as control codes.
      .map(row => row.replace(/\p{Cc}/gu, ' '))
      .join('\n')
  );
};
