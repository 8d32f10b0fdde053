import {linesFromText} from '../../prices/index.js';
import {NO_VOTES, withVote} from '../ballot.js';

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
  texts.map(text => reading(text)).reduce(withVote, NO_VOTES);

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

it('stops at five readings, and says so if they never agreed', () => {
  expect(ballotOf('$3', '$8', '$3', '$8', '$3')).toMatchObject({
    isSettled: true,
    isContested: true,
  });
  expect(ballotOf('$3', '$8', '$3', '$3', '$3').isContested).toBe(false);
});
