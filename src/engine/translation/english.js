// Puts pieces of meaning into English word order. English is the step between any two languages.
import {plural, singular} from './inflect.js';
import {isNoun, nounPhrase} from './nounPhrase.js';
import {withMeatSettled} from './usualMeat.js';

// A glass or a bottle says something without a count; these do not.
const NEEDS_A_COUNT = /^(?:piece|serving|person)/;

const lastOf = list => list[list.length - 1];

/** Drops "pizza" beside "seafood pizza", and whatever is said twice. */
const withoutRepeats = pieces => {
  const padded = pieces.map(
    ({text = ''}) => ` ${singular(text).replace(/^with /, '')} `,
  );
  const isSaidBy = (i, j) =>
    padded[j] === padded[i]
      ? j < i
      : padded[j].includes(padded[i]) &&
        !pieces[i].note &&
        pieces[j].role !== 'tail';
  return pieces.filter(
    (piece, i) =>
      ['of', 'and'].includes(piece.role) ||
      !pieces.some((_, j) => isSaidBy(i, j)),
  );
};

const phrase = (allPieces, headFirst) => {
  const pieces = withoutRepeats(withMeatSettled(allPieces, headFirst));
  const tails = pieces.filter(({role}) => role === 'tail');
  return [nounPhrase(pieces, headFirst), ...tails.map(({text}) => plural(text))]
    .filter(Boolean)
    .join(' ');
};

/** Rewrites what depends on a neighbour: "6 pieces", and "rice included" as "with rice". */
const withNeighbours = pieces => {
  const result = [];
  pieces.forEach((piece, i) => {
    const before = pieces[i - 1];
    if (piece.role === 'unit' && before?.role === 'count') {
      const inflect = ['1', 'per'].includes(before.text) ? singular : plural;
      const unit = inflect(piece.text);
      result.push({role: 'tail', text: `(${before.text} ${unit})`});
    } else if (piece.role === 'unit') {
      if (!NEEDS_A_COUNT.test(piece.text)) {
        result.push({role: 'part', text: singular(piece.text)});
      }
    } else if (piece.role === 'after' && isNoun(lastOf(result))) {
      const size = result[result.length - 2]?.role === 'prefix' ? 2 : 1;
      const texts = [piece, ...result.splice(-size)].map(({text}) => text);
      result.push({role: 'tail', text: texts.join(' ')});
    } else if (!['count', 'after', 'filler'].includes(piece.role)) {
      result.push(piece);
    }
  });
  return result;
};

/** The English for a line's pieces.  */
export const toEnglish = (linePieces, headFirst) => {
  const pieces = withNeighbours(linePieces);
  const clauses = [{link: '', pieces: []}];
  pieces.forEach((piece, i) => {
    const joinsFoods =
      pieces[i - 1]?.role === 'food' && pieces[i + 1]?.role === 'food';
    if (piece.role === 'pause') {
      clauses.push({link: ',', pieces: []});
    } else if (piece.role === 'link' || (piece.role === 'and' && !joinsFoods)) {
      clauses.push({link: piece.text ?? 'and', pieces: []});
    } else {
      lastOf(clauses).pieces.push(piece);
    }
  });
  return clauses
    .map(clause => ({...clause, text: phrase(clause.pieces, headFirst)}))
    .filter((clause, i, all) => clause.text && clause.text !== all[i - 1]?.text)
    .map(({link, text}) => `${link} ${text}`)
    .join(' ')
    .replace(/ ,/g, ',')
    .replace(/\b([a-z]+)(?:ed)? \1\b/g, '$1')
    .replace(/^(,|and\b)? /, '')
    .replace(/, (?=\(|with|in )/g, ' ')
    .replace(/(\bwith [^,()]+?) with\b/g, '$1 and');
};
