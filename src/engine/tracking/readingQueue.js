// Which lines a frame reads. Each frame takes a small share, so that chips keep moving and a
// photo never waits long.
import {middleOf} from '../ocr/quads.js';
import {aspectOf, sizeOf} from './places.js';
import {distance} from './similarity.js';
import {isDoubted, isInBlur, isPriced} from './track.js';

// Lengths of text, in thicknesses of the line.
const FIRST_SHARE = 14;
const SHARE = 36;
const WORDS_SHARE = 10;
const AUDIT_SHARE = 10;

const SURE = 0.9;
// The rest can wait until the picture is at rest.
const READINGS_IN_MOTION = 3;

const takeShare = (tracks, share) => {
  let used = 0;
  return tracks.filter(
    ({quad}, i) => (used += aspectOf(quad)) <= share || i === 0,
  );
};

// A price is short, large and near where the camera points.
const likeliestFirst = (tracks, {width, height}) => {
  const rankOf = ({quad, replaces}) => {
    const offCentre =
      distance(middleOf(quad), [width / 2, height / 2]) /
      Math.max(width, height);
    const rank =
      (Math.max(2, aspectOf(quad)) * (1 + 2 * offCentre)) /
      Math.sqrt(sizeOf(quad));
    return replaces.some(isPriced) ? rank / 100 : rank;
  };
  return tracks
    .map(track => ({track, rank: rankOf(track)}))
    .sort((a, b) => a.rank - b.rank)
    .map(({track}) => track);
};

const legible = (tracks, now) => {
  const replaced = new Set(tracks.flatMap(({replaces}) => replaces));
  return tracks.filter(
    track =>
      track.patch &&
      !replaced.has(track) &&
      !isDoubted(track) &&
      !isInBlur(track, now),
  );
};

const longestWaitingFirst = (a, b) => a.readAt - b.readAt;

// A line that shows no price gets a second reading only if a misreading may be hiding one.
const isInQuestion = track => {
  const {votes, leader, isSettled} = track.ballot;
  return (
    !isSettled &&
    (isPriced(track) || !leader || (leader.weight < SURE && votes.length < 2))
  );
};

const alternating = (first, second) =>
  Array.from({length: Math.max(first.length, second.length)}, (_, i) => [
    first[i],
    second[i],
  ])
    .flat()
    .filter(Boolean);

/** Unread lines in turn with prices that have had one reading, then others that are not settled. */
export const linesToRead = (tracks, frame, {isAtRest, now}) => {
  const unread = likeliestFirst(
    tracks.filter(({line}) => !line),
    frame,
  );
  const unsettled = legible(tracks, now)
    .filter(isInQuestion)
    .filter(({ballot}) => isAtRest || ballot.votes.length < READINGS_IN_MOTION)
    .sort((a, b) => isPriced(b) - isPriced(a) || longestWaitingFirst(a, b));
  const unconfirmed = unsettled.filter(
    track => isPriced(track) && track.ballot.votes.length < 2,
  );
  return takeShare(
    [...new Set([...alternating(unread, unconfirmed), ...unsettled])],
    unread.length === tracks.length ? FIRST_SHARE : SHARE,
  );
};

/** Settled prices are read again in turn, in case a change was too small for the pixel check. */
export const linesToAudit = (tracks, now) =>
  takeShare(
    legible(tracks, now).filter(isPriced).sort(longestWaitingFirst),
    AUDIT_SHARE,
  );

/** Lines whose words are still to be read for translation, from the middle outwards. */
export const wordsToRead = (tracks, {width, height}, now) => {
  const offCentre = ({quad}) =>
    distance(middleOf(quad), [width / 2, height / 2]);
  return takeShare(
    legible(tracks, now)
      .filter(({words}) => !words)
      .sort((a, b) => offCentre(a) - offCentre(b)),
    WORDS_SHARE,
  );
};
