// Carries the tracks into a new frame, and checks that they still say what was read.
import {middleOf, pointIn} from '../ocr/quads.js';
import {findMotion} from './motion.js';
import {comparePatch} from './patch.js';
import {aspectOf, isInBox, sizeOf, visibleStretch} from './places.js';
import {STILL, moved} from './similarity.js';
import {forgetReadings, isDoubted, isPriced} from './track.js';

const MAX_ANCHORS = 7;
// How many samples a frame compares, unless half of the prices need more.
const SAMPLE_BUDGET = 4000;
const LEAST_OTHER_LINES = 2;

const spread = (list, count) =>
  list.length <= count
    ? list
    : Array.from(
        {length: count},
        (_, i) => list[Math.floor(((i + 0.5) * list.length) / count)],
      );

const anchorsOf = tracks => {
  const sound = tracks.filter(track => !track.line || track.patch);
  const priced = spread(sound.filter(isPriced), MAX_ANCHORS - 3);
  const others = sound.filter(track => !isPriced(track));
  const chosen = [...priced, ...spread(others, MAX_ANCHORS - priced.length)];
  return chosen.flatMap(({quad, patch}) => {
    const {start, end} = patch ?? {start: 0, end: 1};
    const places =
      chosen.length < 3 && aspectOf(quad) > 2 ? [0.25, 0.75] : [0.5];
    return places.map(place => ({
      point: pointIn(quad, start + place * (end - start), 0.5),
      size: sizeOf(quad),
    }));
  });
};

const check = (track, pyramid, now) => {
  const {verdict, quad} = comparePatch(track.patch, track.quad, pyramid);
  Object.assign(track, {verdict, quad, checkedAt: now});
  if (!isDoubted(track)) {
    track.recognisedAt = now;
  }
  if (verdict === 'same') {
    track.sharpAt = now;
  }
  if (verdict === 'clearer') {
    forgetReadings(track);
  }
};

const checkInTurn = (tracks, pyramid, now) => {
  const waiting = tracks
    .filter(({patch}) => patch)
    .sort((a, b) => a.checkedAt - b.checkedAt);
  const priced = waiting.filter(isPriced);
  const others = waiting.filter(track => !isPriced(track));
  let budget = SAMPLE_BUDGET;
  let isAlarmed = false;
  const checkAll = (list, isDue) =>
    list.forEach((track, i) => {
      if (budget > 0 || isDue(track, i)) {
        const wasDoubted = isDoubted(track);
        check(track, pyramid, now);
        budget -= track.patch.values.length;
        isAlarmed ||= isDoubted(track) && !wasDoubted;
      }
    });
  // No price goes unchecked for two frames running. When one changes, so may everything.
  checkAll(
    priced,
    (track, i) =>
      isAlarmed ||
      isDoubted(track) ||
      i < priced.length / 2 ||
      track.checkedAt < now - 1,
  );
  checkAll(
    others,
    (track, i) => isAlarmed || isDoubted(track) || i < LEAST_OTHER_LINES,
  );
};

const isLeaving = (track, frame) => {
  const {start, end} = visibleStretch(track.quad, frame);
  return (
    isDoubted(track) && (track.patch.start < start || track.patch.end > end)
  );
};

/**
 * Moves the tracks from the pyramid `before` to that of frame `now`. Gives those that are still in
 * view, and the `motion`, which is null if it could not be found.
 */
export const followTracks = (tracks, before, pyramid, now) => {
  const anchors = anchorsOf(tracks);
  const motion = anchors.length ? findMotion(before, pyramid, anchors) : STILL;
  const {width, height} = pyramid[0];
  for (const track of motion ? tracks : []) {
    track.quad = track.quad.map(corner => moved(motion, corner));
  }
  checkInTurn(tracks, pyramid, now);
  const view = {x: 0, y: 0, width, height};
  return {
    motion,
    tracks: tracks.filter(track =>
      // Only the motion tells where a line without a patch is.
      track.patch
        ? !isLeaving(track, view)
        : motion && isInBox(middleOf(track.quad), view),
    ),
  };
};
