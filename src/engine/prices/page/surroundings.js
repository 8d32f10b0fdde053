// What the lines around a number say of it.
import {IDENTIFIERS, PRICE_WORDS, QUANTITY_HEADINGS} from '../data/words.js';
import {lazily, wordBefore, wordsIn} from '../notation/lexicon.js';
import {indexByRow, overlapsAcross, rowOffset} from './layout.js';

// A line that has not been read yet is taken for words, as lines with digits are read first.
export const holdsWords = ({text}) =>
  text === '' || /[\p{L}\ufffd]/u.test(text);

const endsIn = (list, {folded}) =>
  wordBefore(list, folded, folded.length, ' .:#');

/** Adds to each candidate `labelled`, `named`, `priced`, `counted` and `nextInRow`. */
export const describeSurroundings = (candidates, texts) => {
  const near = indexByRow(candidates);
  const isHeading = lazily(index => {
    const heading = texts[index].folded.replace(/^[( ]+|[.:) ]+$/g, '');
    return (
      wordsIn(QUANTITY_HEADINGS).startingAt(heading, 0)?.end === heading.length
    );
  });
  const isCounted = lazily(([{cell, frame}]) =>
    frame
      .around(cell, 4 * cell.size)
      .some(
        other =>
          other.middle < cell.middle - cell.size / 2 &&
          overlapsAcross(other, cell) &&
          isHeading(other.index),
      ),
  );
  for (const price of candidates) {
    price.counted = isCounted(price.column);
    if (price.form === 'signed') {
      continue;
    }
    const {cell, frame, text} = price;
    const ownWords = /[\p{L}\ufffd]/u.test(text.text.slice(0, price.start));
    const left = ownWords
      ? null
      : frame.before(cell).find(other => holdsWords(texts[other.index]));
    price.labelled = ownWords || Boolean(left);
    price.named = Boolean(left && endsIn(IDENTIFIERS, texts[left.index]));
    price.priced = Boolean(left && endsIn(PRICE_WORDS, texts[left.index]));
    const wordsAfter = frame
      .after(cell)
      .find(
        other =>
          texts[other.index].text.length > 2 && holdsWords(texts[other.index]),
      );
    price.leadsWords = Boolean(wordsAfter);
    [price.nextInRow] = near(cell, cell.size)
      .filter(
        other =>
          other.frame === frame &&
          other.cell.left > cell.left &&
          other.closes &&
          rowOffset(cell, other.cell) < 0.5 &&
          !(wordsAfter?.left < other.cell.left - cell.size),
      )
      .sort((a, b) => a.cell.left - b.cell.left);
  }
};
