import {createSelector} from '@reduxjs/toolkit';
import {crossRate} from 'engine/money/convert';
import {applyCorrections} from 'engine/scan/corrections';
import {withConversions} from 'engine/scan/pricedItems';
import {selectRateDate, selectRateTable} from '../rates/selectors';

export const selectDraft = state => state.scan;

const hasWords = line => /\p{L}{2}|\p{Script=Han}/u.test(line.text);

/** The open scan in the shape of a saved one, at today's rates. */
export const selectOpenScan = createSelector(
  selectDraft,
  selectRateTable,
  state => state.scan && selectRateDate(state, state.scan.pair),
  (draft, rates, rateDate) => {
    if (!draft) {
      return null;
    }
    const {id, createdAt, pair, page, picture, status} = draft;
    const items =
      status === 'reading'
        ? []
        : applyCorrections(page.items, draft.corrections);
    const usedLines = new Set(
      items.flatMap(item => [item.lineIndex, ...item.labelLines]),
    );
    return {
      id,
      createdAt,
      sourceCurrency: pair.from,
      targetCurrency: pair.to,
      rateUsed: crossRate(rates, pair.from, pair.to),
      rateDate,
      width: picture?.width,
      height: picture?.height,
      items: withConversions(items, rates, pair.to).map(item => ({
        edited: false,
        ...item,
        originalText: [item.label, item.priceText].filter(Boolean).join(' '),
      })),
      lines: page.lines
        .map((line, index) => ({
          text: line.text,
          box: line.box,
          inItem: usedLines.has(index),
        }))
        .filter(hasWords),
    };
  },
);

/** Every text of a scan that can be translated. */
export const textsOf = ({items, lines}) => [
  ...new Set([
    ...items.map(item => item.label).filter(Boolean),
    ...lines.map(line => line.text),
  ]),
];
