import {formatRate} from 'engine/money/format';
import strings from 'localization';

const HOME_PAIRS = 3;

const noteFor = quotes => {
  const [oldest] = quotes.flatMap(({date}) => date ?? []).sort();
  if (oldest) {
    return strings.widgets.dated(oldest);
  }
  return quotes.length ? strings.widgets.withoutRates : strings.widgets.empty;
};

const panelOf = quotes => {
  const note = noteFor(quotes);
  const spoken = quotes.map(quote => strings.widgets.spoken(quote, quote.rate));
  return {
    rows: quotes.map(quote => ({
      pair: strings.currency.pair(quote),
      rate: quote.rate ?? strings.widgets.noRate,
    })),
    note,
    spoken: [...spoken, note].join('. '),
  };
};

/**
 * Every string that the widgets draw, from the pairs in display order as {from, to, rate, date}.
 * ios/RateWidgets/Snapshot.swift decodes this shape.
 */
export const widgetSnapshot = (quotes, separators) => {
  const shown = quotes.slice(0, HOME_PAIRS).map(quote => ({
    ...quote,
    rate: quote.rate && formatRate(quote.rate, separators),
  }));
  return {home: panelOf(shown), lock: panelOf(shown.slice(0, 1))};
};
