// Short terms turn up by chance inside words that the glossary lacks.

// One katakana is no word, so the term beside it must be longer than usual to be believed.
const LONE_KANA_MARGIN = 2;

const lengthOf = span => span.end - span.start;

const isSure = (line, term, rest) => {
  const word = line.wordAt[term.start];
  // Korean names its kinds of dish in one syllable at the end of a word.
  const closesKoreanDish =
    word.script === 'hangul' &&
    term.end === word.end &&
    term.pieces[0][0] === 'dish';
  const margin =
    word.script === 'katakana' && lengthOf(rest) === 1 ? LONE_KANA_MARGIN : 0;
  return (
    lengthOf(term) >= word.sure + margin ||
    word !== line.wordAt[term.end - 1] ||
    closesKoreanDish
  );
};

const belongTogether = (line, left, right) => {
  const [term, rest] = left.pieces ? [left, right] : [right, left];
  return (
    line.wordAt[left.end - 1] === line.wordAt[right.start] &&
    !rest.pieces &&
    !(term.pieces && isSure(line, term, rest))
  );
};

/** A short term that touches an unknown rest of its word joins that rest. */
export const dropChanceTerms = (line, path) => {
  const kept = [];
  for (let span of path) {
    while (kept.length && belongTogether(line, kept[kept.length - 1], span)) {
      span = {start: kept.pop().start, end: span.end};
    }
    kept.push(span);
  }
  return kept;
};
