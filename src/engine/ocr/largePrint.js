// Digits far larger than the other print are easily found only in part. A second look at the
// frame, from further away, often finds the rest.
import {holds, isLarge, lengthOf, middleOf, thicknessOf} from './quads.js';

const SURE = 0.9;
const CLEARLY_MORE = 0.1;
const PART_OF_NUMBER = /[\p{N}.,]/u;
const LONE_NUMBER =
  /^\P{N}{0,3}(?!0\d)\p{N}{1,5}([.,] ?\p{N}{1,3})?\P{N}{0,3}$/u;
const NUMBER_ASPECT = 5;
const FEW_LINES = 8;
const MUCH_THE_SAME = 0.75;

const mayBeLargeNumber = (quad, frame) =>
  isLarge(quad, frame) &&
  lengthOf(quad) < NUMBER_ASPECT * thicknessOf(quad) &&
  thicknessOf(quad) < NUMBER_ASPECT * lengthOf(quad);

export const looksLikeTag = (lines, frame) =>
  lines.length < FEW_LINES ||
  lines.some(
    ({quad, text}) => mayBeLargeNumber(quad, frame) && /\d/.test(text),
  );

const areaOf = quad => lengthOf(quad) * thicknessOf(quad);

/** Whether a quad seen from afar is more than lines that are already read well. */
export const mayAddDigits = (quad, lines, frame) => {
  const isSettling = line =>
    holds(quad, middleOf(line.quad)) &&
    line.confidence > SURE &&
    (/\p{L}{3}/u.test(line.text) ||
      (areaOf(line.quad) > MUCH_THE_SAME * areaOf(quad) &&
        /\d[.,]\d\d/.test(line.text)));
  return mayBeLargeNumber(quad, frame) && !lines.some(isSettling);
};

const numeralsOf = ({chars}) =>
  chars.filter(({char}) => PART_OF_NUMBER.test(char));

const worthOf = lines =>
  lines
    .flatMap(numeralsOf)
    .reduce((sum, {confidence}) => sum + confidence ** 3, 0);

const overlap = (a, b) =>
  holds(a.quad, middleOf(b.quad)) || holds(b.quad, middleOf(a.quad));

/** `lines`, with the numbers of `distant` wherever those are clearly more complete. */
export const withLargePrint = (lines, distant) =>
  distant
    .filter(
      line =>
        LONE_NUMBER.test(line.text) &&
        numeralsOf(line).every(({confidence}) => confidence > SURE),
    )
    .reduce((current, line) => {
      const under = current.filter(
        other =>
          overlap(line, other) &&
          (/\p{N}/u.test(other.text) || other.text.length < 3),
      );
      const parts = under.filter(other =>
        holds(line.quad, middleOf(other.quad)),
      );
      const better =
        parts.length === under.length &&
        worthOf([line]) > worthOf(parts) + CLEARLY_MORE;
      return better
        ? [...current.filter(other => !parts.includes(other)), line]
        : current;
    }, lines);
