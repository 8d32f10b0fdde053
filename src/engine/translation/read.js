// Turns a line into pieces of meaning: {role, text, note}. Roles are listed in docs/translation.md.
import {segment} from './segment.js';
import {wordsOf} from './spelling.js';
import {partsOf} from './wording.js';

const NOUNS = ['dish', 'food', 'part'];
const CONTENT = [...NOUNS, 'label', 'trait', 'prefix', 'tail', 'unit'];
// The weight of three letters or two kana.
const TELLING_WEIGHT = 1.2;
// That of two Chinese characters or four kana.
const UNMISTAKABLE_WEIGHT = 3;
const MIN_NAME_LENGTH = 3;
// A shorter word that needs a letter changed may as well be a name: Martine is no marlin.
const SAFE_GUESS_LENGTH = 8;

const hasRole = (span, roles) =>
  span.pieces?.some(([role]) => roles.includes(role));
const weightOf = spans => spans.reduce((sum, span) => sum + span.weight, 0);
const isAlphabetic = ({script}) => ['latin', 'cyrillic'].includes(script);

// Misread text is full of single characters that happen to be foods, but seldom before の.
const namesFood = (span, next) =>
  (span.text.length > 1 || next?.text === 'の') &&
  span.weight >= TELLING_WEIGHT &&
  hasRole(span, NOUNS);

const isWildGuess = span =>
  span.guessed && isAlphabetic(span) && span.text.length < SAFE_GUESS_LENGTH;

/** Nearly all of the line must be known, or else a fair share that plainly names a food. */
const makesSense = (spans, {tonal}) => {
  const known = spans.filter(
    span => hasRole(span, CONTENT) && !isWildGuess(span),
  );
  const unknown = spans.filter(span => !span.pieces);
  const foods = known.filter(span =>
    namesFood(span, spans[spans.indexOf(span) + 1]),
  );
  const share = weightOf(known) / (weightOf(known) + weightOf(unknown));
  // Unknown words in an alphabet are mostly names, which the traveler can read.
  if (unknown.every(isAlphabetic)) {
    // Almost any Vietnamese syllable is some food once its tone is lost.
    const enough = tonal ? 0.4 : 0.19;
    return share > (foods.length ? enough : 0.55);
  }
  if (foods.some(span => span.weight >= UNMISTAKABLE_WEIGHT)) {
    return share > 0.22;
  }
  return share > (foods.length ? 0.3 : 0.7);
};

const piecesOf = spans => {
  const pieces = [];
  spans.forEach((span, i) => {
    if (span.pieces) {
      pieces.push(
        ...span.pieces.map(([role, text, note]) => ({
          role: role === 'label' ? 'dish' : role,
          text,
          note,
        })),
      );
    } else if (span.script === 'latin' && span.text.length >= MIN_NAME_LENGTH) {
      const last = pieces[pieces.length - 1];
      if (last?.role === 'unknown' && !spans[i - 1].pieces) {
        last.text += ` ${span.text}`;
      } else {
        pieces.push({role: 'unknown', text: span.text});
      }
    }
  });
  return pieces;
};

/** Unknown runs in other scripts. A lone kana or letter is grammar, or a word's ending. */
const unreadOf = spans =>
  spans
    .map(span => {
      if (span.pieces || span.script === 'latin') {
        return ' ';
      }
      return isAlphabetic(span) ? ` ${span.text} ` : span.text;
    })
    .join('')
    .split(' ')
    .filter(text => text && !/^[ぁ-ヺーЀ-ӿ]$/.test(text));

/**
 * The line's `pieces`, and the `unread` words whose script would garble an English phrase.
 * Null when too little of the line is known.
 */
export const readLine = (line, lexicon) => {
  const allSpans = [];
  const unread = [];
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
    unread.push(...unreadOf(spans));
    return piecesOf(spans);
  });
  return makesSense(allSpans, lexicon) ? {pieces, unread} : null;
};
