import {linesFromText} from '../../prices/index.js';
import {NO_VOTES, tallyOf, withVote} from '../ballot.js';

const reading = (text, confidence = 1) => {
  const [line] = linesFromText(text);
  return {...line, chars: line.chars.map(char => ({...char, confidence}))};
};

const leadersOf = (...readings) => {
  let ballot = NO_VOTES;
  return readings.map(line => {
    ballot = withVote(ballot, line);
    return ballot.leader.line.text;
  });
};

const ballotOf = (...texts) =>
  texts
    .map(text => reading(text))
    .reduce((ballot, line) => withVote(ballot, line), NO_VOTES);

it('outvotes a sure misreading with two readings', () => {
  expect(leadersOf(reading('$880'), reading('$380'), reading('$380'))).toEqual([
    '$880',
    '$880',
    '$380',
  ]);
});

it('lets one sure reading replace an unsure one', () => {
  expect(leadersOf(reading('$880', 0.5), reading('$380'))).toEqual([
    '$880',
    '$380',
  ]);
});

it('does not waver for one stray reading', () => {
  expect(
    leadersOf(reading('$380', 0.9), reading('$880'), reading('$380', 0.9)),
  ).toEqual(['$380', '$380', '$380']);
});

it('settles when the figures agree, whatever the words', () => {
  expect(ballotOf('Soup 4,50').isSettled).toBe(false);
  expect(ballotOf('Soup 4,50', 'Soap 4.50').isSettled).toBe(true);
  expect(ballotOf('Soup 4,50', 'Soup 450').isSettled).toBe(false);
});

it('is not settled by hasty readings alone', () => {
  const hasty = ['$81', '$81', '$81'].reduce(
    (ballot, text) => withVote(ballot, reading(text), {isHasty: true}),
    NO_VOTES,
  );
  expect(hasty.isSettled).toBe(false);
  expect(withVote(hasty, reading('$81')).isSettled).toBe(true);
  expect(
    withVote(withVote(hasty, reading('$1')), reading('$1')).leader.line.text,
  ).toBe('$1');
});

it('stops at five readings, whether or not they agree', () => {
  expect(ballotOf('$3', '$8', '$3', '$8').isSettled).toBe(false);
  expect(ballotOf('$3', '$8', '$3', '$8', '$3').isSettled).toBe(true);
});

it("counts the readings for a price apart from the line's other numbers", () => {
  const ballot = ballotOf('S0up 4,50', 'Soup 4.50', '5oup 14,50');
  expect(tallyOf(ballot, '4,50')).toEqual({pro: 2, contra: 1});
  expect(tallyOf(ballot, 'Soup')).toBeNull();
});
