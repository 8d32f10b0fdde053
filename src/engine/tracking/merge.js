// Fits newly detected lines in with the tracks, so that only what is new gets read.
import {boxAround} from '../ocr/quads.js';
import {boxesMeet, coverOf, haveSameExtent} from './places.js';
import {
  createTrack,
  hasEmerged,
  isDoubted,
  isInBlur,
  isLost,
  isPriced,
} from './track.js';

// Neighbouring rows overlap by less than this.
const SAME_PLACE = 0.5;

/**
 * The tracks after a detection. A rough one only adds lines and renews those in doubt. A close one
 * also has its way over where lines begin and end.
 */
export const mergeDetection = (
  allTracks,
  quads,
  {frame, look, now, nextId},
) => {
  const isClose = look === 'close';
  const tracks = allTracks.filter(({line}) => line);
  const boxes = tracks.map(({quad}) => boxAround(quad));
  const finds = quads.map(quad => {
    const box = boxAround(quad);
    const under = tracks.filter(
      (track, i) =>
        boxesMeet(box, boxes[i]) &&
        Math.max(coverOf(quad, track.quad), coverOf(track.quad, quad)) >
          SAME_PLACE,
    );
    return {quad, under};
  });

  const isOutdated = (track, {quad, under}) => {
    const isRedrawn = under.length > 1 || !haveSameExtent(track.quad, quad);
    return (
      isDoubted(track) ||
      hasEmerged(track, frame) ||
      (look !== 'routine' && !track.patch) ||
      (isClose &&
        !track.isMended &&
        (isRedrawn || (isPriced(track) && !track.ballot.isSettled)))
    );
  };
  const usable = finds.filter(
    ({under}) => !under.some(track => isInBlur(track, now)),
  );
  const outdated = new Set(
    usable.flatMap(find =>
      find.under.some(track => isOutdated(track, find)) ? find.under : [],
    ),
  );
  const added = usable
    .filter(
      ({under}) => !under.length || under.some(track => outdated.has(track)),
    )
    .map(({quad, under}) =>
      createTrack(
        nextId(),
        quad,
        under.filter(track => !isLost(track, now)),
      ),
    );

  const found = new Set(finds.flatMap(({under}) => under));
  const stays = track => {
    // The picture vouches for a line that the detector missed this time.
    const isVouched =
      track.patch && (!isClose || isPriced(track) || track.isMended);
    return !isLost(track, now) && (found.has(track) || isVouched);
  };
  return [...tracks.filter(stays), ...added];
};
