// A line's readings from several frames vote on what it says.

const MAX_READINGS = 5;
// In sure readings: how far ahead a text must be to take over, and to need no more readings.
const TAKEOVER = 0.3;
const SETTLED = 1.2;
// A hasty reading had no second opinion, or was made while the picture moved and may be smeared.
const HASTY_WORTH = 0.5;

// Readings agree when they have the same numbers and signs, whatever they make of the words.
const NUMERAL = '[\\p{N}〇一二三四五六七八九十百千万]';
const NUMBER = new RegExp(`${NUMERAL}+(?:[.,]${NUMERAL}+)*`, 'gu');
const FIGURE = new RegExp(`${NUMERAL}|\\p{Sc}`, 'u');

export const figuresOf = line =>
  line.chars.filter(({char}) => FIGURE.test(char));

const numbersIn = text => text.replace(/,/g, '.').match(NUMBER) ?? [];

const voteOf = (line, {isHasty} = {}) => {
  const worth = isHasty ? HASTY_WORTH : 1;
  const numbers = numbersIn(line.text);
  const confidences = figuresOf(line).map(({confidence}) => confidence);
  return {
    line,
    isHasty,
    numbers,
    key: [...numbers, ...(line.text.match(/\p{Sc}/gu) ?? [])].join(' '),
    weight: worth * (confidences.length ? Math.min(...confidences) : 0.5),
    // Of readings that agree, the one with the most glyphs read surely is kept.
    merit:
      worth *
      line.chars.reduce((sum, {confidence}) => sum + confidence - 0.5, 0),
  };
};

export const readAlike = (a, b) => voteOf(a).key === voteOf(b).key;

export const NO_VOTES = {votes: [], leader: null, isSettled: false};

/** The ballot with one more reading. Its `leader.line` is the reading to use. */
export const withVote = (ballot, line, options) => {
  const vote = voteOf(line, options);
  const votes = [...ballot.votes, vote].slice(-MAX_READINGS);
  const votesFor = key => votes.filter(other => other.key === key);
  const supportOf = ({key}) =>
    votesFor(key).reduce((sum, {weight}) => sum + weight, 0);

  const incumbent = ballot.leader ?? vote;
  const takesOver =
    vote.key === incumbent.key
      ? vote.merit > incumbent.merit
      : supportOf(vote) > supportOf(incumbent) + TAKEOVER;
  const leader = takesOver ? vote : incumbent;
  const rivals = votes.filter(({key}) => key !== leader.key);
  const lead = supportOf(leader) - Math.max(0, ...rivals.map(supportOf));
  const isDecided =
    lead >= SETTLED ||
    votes.length === MAX_READINGS ||
    (votes.length >= 3 && !rivals.length);
  const calm = votes.filter(({isHasty}) => !isHasty);
  return {
    votes,
    leader,
    isSettled:
      votes.every(({key}) => !key) ||
      (isDecided &&
        calm.length >= (calm.some(({key}) => key === leader.key) ? 1 : 3)),
  };
};

/** How many readings are for the numbers in `text`, and how many against. Null if it has none. */
export const tallyOf = ({votes}, text) => {
  const wanted = numbersIn(text);
  const pro = votes.filter(({numbers}) =>
    wanted.every(number => numbers.includes(number)),
  ).length;
  return wanted.length ? {pro, contra: votes.length - pro} : null;
};
