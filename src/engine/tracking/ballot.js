// A line's readings from several frames vote on what it says.

const MAX_READINGS = 5;
// In sure readings: how far ahead a text must be to take over, and to need no more readings.
const TAKEOVER = 0.3;
const SETTLED = 1.2;
// A quick reading has had no second opinion.
const QUICK_WORTH = 0.5;

// Readings agree when they have the same figures, whatever they make of the words.
const FIGURES = /[\p{N}\p{Sc}〇一二三四五六七八九十百千万]/u;

export const figuresOf = line =>
  line.chars.filter(({char}) => FIGURES.test(char));

const voteOf = (line, {quick} = {}) => {
  const worth = quick ? QUICK_WORTH : 1;
  const figures = figuresOf(line);
  const marked = line.text.replace(/(\p{N})[.,](?=\p{N})/gu, '$1\n');
  return {
    line,
    key: [...marked]
      .filter(char => char === '\n' || FIGURES.test(char))
      .join(''),
    weight:
      worth *
      (figures.length
        ? Math.min(...figures.map(({confidence}) => confidence))
        : 0.5),
    // Of readings that agree, the one with the most glyphs read surely is kept.
    merit:
      worth *
      line.chars.reduce((sum, {confidence}) => sum + confidence - 0.5, 0),
  };
};

export const readAlike = (a, b) => voteOf(a).key === voteOf(b).key;

export const NO_VOTES = {
  votes: [],
  leader: null,
  agreeing: 0,
  isSettled: false,
  isContested: false,
};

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
  const isFull = votes.length === MAX_READINGS;
  return {
    votes,
    leader,
    agreeing: votesFor(leader.key).length,
    isSettled:
      isFull ||
      lead >= SETTLED ||
      (votes.length >= 3 && !rivals.length) ||
      votes.every(({key}) => !key),
    isContested: isFull && lead < SETTLED && rivals.length > 1,
  };
};
