import {createSelector} from '@reduxjs/toolkit';
import {crossRate} from 'engine/money/convert';
import {applyCorrections} from 'engine/scan/corrections';
import {legiblePart} from 'engine/scan/legible';
import {withConversions} from 'engine/scan/pricedItems';
import {selectRateDate, selectRateTable} from '../rates/selectors';

export const selectDraft = state => state.scan;

const selectLegiblePage = createSelector(
  state => state.scan?.page,
  page => page && legiblePart(page),
);

/** The open scan in the shape of a saved one, at today's rates. */
export const selectOpenScan = createSelector(
  selectDraft,
  selectLegiblePage,
  selectRateTable,
  state => state.scan && selectRateDate(state, state.scan.pair),
  (draft, page, rates, rateDate) => {
    if (!draft) {
      return null;
    }
    const {id, createdAt, pair, picture, status} = draft;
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
      lines: page.lines.map(({text, box, index}) => ({
        text,
        box,
        inItem: usedLines.has(index),
      })),
      unreadable: page.unreadable,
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
