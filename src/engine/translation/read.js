// Turns a line into pieces of meaning: {role, text, note}. Roles are listed in docs/translation.md.
import {segment} from './segment.js';
import {wordsOf} from './spelling.js';
import {partsOf} from './wording.js';

const NOUNS = ['dish', 'food', 'part'];
const CONTENT = [...NOUNS, 'trait', 'prefix', 'tail', 'unit'];
// The weight of three letters or two kana.
const TELLING_WEIGHT = 1.2;
// That of two Chinese characters or four kana.
const UNMISTAKABLE_WEIGHT = 3;

const hasRole = (span, roles) =>
  span.pieces?.some(([role]) => roles.includes(role));
const weightOf = spans => spans.reduce((sum, span) => sum + span.weight, 0);
const isAlphabetic = ({script}) => ['latin', 'cyrillic'].includes(script);

// Misread text is full of single characters that happen to be foods.
const namesFood = span =>
  span.text.length > 1 && span.weight >= TELLING_WEIGHT && hasRole(span, NOUNS);

/** Nearly all of the line must be known, or else a fair share that plainly names a food. */
const makesSense = spans => {
  const known = spans.filter(span => hasRole(span, CONTENT));
  const unknown = spans.filter(span => !span.pieces);
  const foods = known.filter(namesFood);
  const share = weightOf(known) / (weightOf(known) + weightOf(unknown));
  // Unknown words in an alphabet are mostly names, which the traveler can read.
  if (unknown.every(isAlphabetic)) {
    return share > (foods.length ? 0.19 : 0.55);
  }
  if (foods.some(span => span.weight >= UNMISTAKABLE_WEIGHT)) {
    return share > 0.22;
  }
  return share > (foods.length ? 0.3 : 0.7);
};

const isStray = span =>
  isAlphabetic(span)
    ? span.text.length < 3
    : span.script === 'hiragana' && span.text.length < 2;

const piecesOf = spans => {
  const pieces = [];
  spans.forEach((span, i) => {
    if (span.pieces) {
      pieces.push(
        ...span.pieces.map(([role, text, note]) => ({role, text, note})),
      );
    } else if (!isStray(span)) {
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
  const pieces = partsOf(line).flatMap(part => {
    if (part.role) {
      return part;
    }
    // Words in another script are the menu's own translation, readable below ours.
    const own = wordsOf(part.words).filter(word =>
      lexicon.scripts.includes(word.script),
    );
    const spans = segment(own, lexicon);
    allSpans.push(...spans);
    return piecesOf(spans);
  });
  return makesSense(allSpans) ? pieces : null;
};
