// Finds the cheapest way to cut a run of words into known terms and unknown rests.

// unknown: cost of an unexplained letter. sure: letters that make a term believable
// inside an otherwise unknown word. slip: key length from which one misread letter is forgiven.
const ALPHABET = {spaced: true, unknown: 0.4, sure: 5, slip: 6};
const SCRIPTS = {
  latin: ALPHABET,
  cyrillic: ALPHABET,
  han: {unknown: 1.5, sure: 1, slip: Infinity},
  hiragana: {unknown: 0.8, sure: 3, slip: Infinity},
  katakana: {unknown: 0.8, sure: 3, slip: 5},
  hangul: {unknown: 1.3, sure: 2, slip: 5},
  thai: {unknown: 0.7, sure: 3, slip: 7},
};
const TERM = 1;
const UNKNOWN_RUN = 1;
const SLIP = 1.2;
const CUT_WORD = 0.3;
const JOINED_WORDS = 0.7;
const MAX_TERM_WORDS = 6;
const MAX_TERM_LETTERS = 24;
// Breaks ties toward a long first term: 牛肉 + 丝, not 牛 + 肉丝.
const LATE_CUT = 0.0001;

const layOut = (words, lexicon) => {
  const line = {plain: '', written: '', wordAt: [], words: []};
  for (const {text, script} of words) {
    const plain = lexicon.plain(text);
    const start = line.plain.length;
    const word = {
      ...SCRIPTS[script],
      script,
      start,
      end: start + plain.length,
      stem: lexicon.stem(plain),
      written: script === 'han' ? plain : text.replace(/İ/g, 'i').toLowerCase(),
    };
    line.plain += plain;
    line.written += word.written;
    line.wordAt.push(...Array(plain.length).fill(word));
    line.words.push(word);
  }
  return line;
};

const termCost = ({gap}) => TERM + Math.min(gap, 2) * 0.15;

/** Terms of whole words, whatever their endings, and the parts of compounds. */
const spacedTerms = (line, start, lexicon, offer) => {
  const word = line.wordAt[start];
  const first = line.words.indexOf(word);
  let key = '';
  let written = '';
  const following =
    start === word.start ? line.words.slice(first, first + MAX_TERM_WORDS) : [];
  following.forEach((last, extraWords) => {
    key += last.stem;
    written += extraWords ? ` ${last.written}` : last.written;
    if (lexicon.has(key)) {
      const term = lexicon.closest(key, written);
      const joined = term.spelling.split(' ').length <= extraWords;
      if (!joined || key.length >= word.slip) {
        offer(last.end, term, termCost(term) + (joined ? JOINED_WORDS : 0));
      }
    }
  });
  if (lexicon.has(word.stem)) {
    return;
  }
  const limit = Math.min(word.end, start + MAX_TERM_LETTERS);
  for (let end = start + 2; end <= limit; end++) {
    const part = lexicon.stem(line.plain.slice(start, end));
    if (lexicon.has(part)) {
      const term = lexicon.closest(part, line.written.slice(start, end));
      const letters = Math.min(end - start, term.spelling.length);
      const shortness = Math.max(0, 4 - letters) ** 2 * CUT_WORD;
      offer(end, term, termCost(term) + CUT_WORD + shortness);
    }
  }
};

/** Terms that may start and end anywhere, for scripts whose spaces say little. */
const unspacedTerms = (line, start, lexicon, offer) => {
  const limit = Math.min(line.plain.length, start + MAX_TERM_LETTERS);
  for (let end = start + 1; end <= limit; end++) {
    const key = line.plain.slice(start, end);
    if (lexicon.has(key)) {
      const term = lexicon.closest(key, line.written.slice(start, end));
      const [first, last] = [line.wordAt[start], line.wordAt[end - 1]];
      const straddles =
        first !== last && (start > first.start || end < last.end);
      offer(end, term, termCost(term) + (straddles ? CUT_WORD : 0));
    }
  }
};

const misreadTerm = (line, start, lexicon, offer) => {
  const word = line.wordAt[start];
  const key =
    start === word.start &&
    word.stem.length >= word.slip &&
    !lexicon.has(word.stem) &&
    lexicon.nearKey(word.stem);
  if (key) {
    offer(word.end, lexicon.closest(key, word.written), TERM + SLIP);
  }
};

// Thai vowel signs belong to a consonant, so no word starts or ends between the two.
const THAI_BEFORE = /[\u0e40-\u0e44]/;
const THAI_AFTER = /[\u0e30-\u0e3a\u0e47-\u0e4e]/;
const canCut = ({plain, wordAt}, at) =>
  wordAt[at]?.script !== 'thai' ||
  at === wordAt[at].start ||
  !(THAI_AFTER.test(plain[at]) || THAI_BEFORE.test(plain[at - 1]));

const cheapestPath = (line, lexicon) => {
  const size = line.plain.length;
  // The best path to each position, and the best of those that end in an unknown letter.
  const best = [{cost: 0, end: 0}];
  let unknown = null;
  for (let start = 0; start < size; start++) {
    const word = line.wordAt[start];
    const before = best[start];
    const keep = step => {
      if (step.cost < (best[step.end]?.cost ?? Infinity)) {
        best[step.end] = step;
      }
    };
    const fresh = before.cost + UNKNOWN_RUN;
    unknown =
      start > word.start && unknown.cost <= fresh
        ? {...unknown, end: start + 1, cost: unknown.cost + word.unknown}
        : {before, start, end: start + 1, cost: fresh + word.unknown};
    keep(unknown);
    if (canCut(line, start)) {
      const offer = (end, {pieces}, cost) => {
        if (canCut(line, end)) {
          const total = before.cost + cost - start * LATE_CUT;
          keep({before, start, end, pieces, cost: total});
        }
      };
      (word.spaced ? spacedTerms : unspacedTerms)(line, start, lexicon, offer);
      misreadTerm(line, start, lexicon, offer);
    }
  }
  const path = [];
  for (let step = best[size]; step.before; step = step.before) {
    path.unshift({start: step.start, end: step.end, pieces: step.pieces});
  }
  return path;
};

const isSure = (line, {start, end, pieces}) => {
  const word = line.wordAt[start];
  // Korean names its kinds of dish in one syllable at the end of a word.
  const closesKoreanDish =
    word.script === 'hangul' && end === word.end && pieces[0][0] === 'dish';
  return (
    end - start >= word.sure ||
    word !== line.wordAt[end - 1] ||
    closesKoreanDish
  );
};

/** A short term that touches an unknown rest of its word is chance, so it joins that rest. */
const dropChanceTerms = (line, path) => {
  const inOneWord = (left, right) =>
    line.wordAt[left.end - 1] === line.wordAt[right.start];
  const isDoubtful = span => !span.pieces || !isSure(line, span);
  const kept = [];
  for (let span of path) {
    for (
      let last = kept[kept.length - 1];
      last &&
      inOneWord(last, span) &&
      !(last.pieces && span.pieces) &&
      isDoubtful(last) &&
      isDoubtful(span);
      last = kept[kept.length - 1]
    ) {
      span = {start: kept.pop().start, end: span.end};
    }
    kept.push(span);
  }
  return kept;
};

/**
 * Cuts words into spans: {text, script, weight, pieces}, without pieces where unknown.
 * The weight makes lengths comparable between scripts.
 */
export const segment = (words, lexicon) => {
  if (!words.length) {
    return [];
  }
  const line = layOut(words, lexicon);
  const original = words.map(word => word.text).join('');
  return dropChanceTerms(line, cheapestPath(line, lexicon)).map(
    ({start, end, pieces}) => ({
      text: original.slice(start, end),
      script: line.wordAt[start].script,
      weight: line.wordAt
        .slice(start, end)
        .reduce((sum, word) => sum + word.unknown, 0),
      pieces,
    }),
  );
};
