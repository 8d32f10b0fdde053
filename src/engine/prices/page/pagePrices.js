import {findCandidates} from '../notation/candidates.js';
import {habitsOf} from '../notation/currencyHabits.js';

import {findColumns} from './columns.js';
import {digitsOf, spanOf} from './items.js';
import {choosePrices} from './judge.js';
import {partOfCell} from './layout.js';
import {describePage} from './pageStyle.js';
import {settleAmounts} from './readings.js';
import {joinSplitPrices, loneSignOf} from './splitPrices.js';
import {describeSurroundings} from './surroundings.js';

// A reading with a digit less sure than this is neither shown nor taken as a clue to others.
const LEAST_CONFIDENCE = 0.6;

const placed = (price, text, lineIndex, frame, source) => {
  const rest = text.text.slice(0, price.start) + text.text.slice(price.unitEnd);
  Object.assign(price, {
    text,
    lineIndex,
    frame,
    cell: partOfCell(
      frame.cells[lineIndex],
      spanOf(text, price.start, price.end),
    ),
    currency: price.sign?.currency ?? source,
    printed: price.amount,
    alone:
      rest.length <= 8 &&
      rest.replace(/^[\d.,]+\/|\/[\d.,]+$|[^\p{L}\d]/gu, '').length <= 1,
  });
  price.confidence = Math.min(
    1,
    ...digitsOf(price).map(({confidence}) => confidence),
  );
  return price;
};

/** The prices of a page in one source currency, and the currencies of signs that stand alone. */
export const readPage = (lines, texts, frameOf, currency) => {
  const habits = habitsOf(currency);
  const joined = joinSplitPrices(lines, texts, frameOf, habits);
  const candidates = joined
    .flatMap((text, index) =>
      (text ? findCandidates(text, habits) : []).map(price =>
        placed(price, text, index, frameOf(lines[index]), currency),
      ),
    )
    .filter(({confidence}) => confidence >= LEAST_CONFIDENCE);
  settleAmounts(candidates, texts, habits);
  findColumns(candidates);
  describeSurroundings(candidates, texts);
  const cells = lines.map((line, index) => frameOf(line).cells[index]);
  const page = describePage(candidates, texts, cells, habits);
  return {
    prices: choosePrices(candidates, page),
    headings: joined
      .map(text => text && loneSignOf(text, habits))
      .filter(
        sign => sign?.explicit && !sign.wordy && sign.end - sign.start > 1,
      )
      .map(sign => sign.currency),
  };
};
