// Turns a line into pieces of meaning: {role, text, note}. Roles are listed in docs/translation.md.
import {segment} from './segment.js';
import {wordsOf} from './spelling.js';
import {partsOf} from './wording.js';

const NOUNS = ['dish', 'food', 'part'];
const CONTENT = [...NOUNS, 'trait', 'tail', 'unit'];
// The weight of about four letters, two kana or two Chinese characters.
const TELLING_WEIGHT = 1.6;

const hasRole = (span, roles) =>
  span.pieces?.some(([role]) => roles.includes(role));
const weightOf = spans => spans.reduce((sum, span) => sum + span.weight, 0);

/** Most of the line must be known, or else a fair share that plainly names a food. */
const makesSense = spans => {
  const known = spans.filter(span => hasRole(span, CONTENT));
  const unknown = spans.filter(span => !span.pieces);
  const share = weightOf(known) / (weightOf(known) + weightOf(unknown));
  const namesFood = known.some(
    span => hasRole(span, NOUNS) && span.weight >= TELLING_WEIGHT,
  );
  return share > (namesFood ? 0.25 : 0.55);
};

const isStrayLetter = ({text, script}) =>
  text.length === 1 && ['latin', 'cyrillic', 'hiragana'].includes(script);

const piecesOf = spans => {
  const pieces = [];
  spans.forEach((span, i) => {
    if (span.pieces) {
      pieces.push(
        ...span.pieces.map(([role, text, note]) => ({role, text, note})),
      );
    } else if (!isStrayLetter(span)) {
      const last = pieces[pieces.length - 1];
      if (last?.role === 'unknown' && !spans[i - 1].pieces) {
        last.text += span.script === 'han' ? span.text : ` ${span.text}`;
      } else {
        pieces.push({role: 'unknown', text: span.text});
      }
    }
  });
  return pieces;
};

/** The line's pieces, or null when too little of it is known. */
export const readLine = (line, lexicon) => {
  const allSpans = [];
  const pieces = partsOf(line).flatMap(({words, count, and}) => {
    if (words === undefined) {
      return count
        ? {role: 'count', text: count}
        : {role: and ? 'and' : 'pause'};
    }
    // Words in another script are the menu's own translation, readable below ours.
    const own = wordsOf(words).filter(word =>
      lexicon.scripts.includes(word.script),
    );
    const spans = segment(own, lexicon);
    allSpans.push(...spans);
    return piecesOf(spans);
  });
  return makesSense(allSpans) ? pieces : null;
};
