// A track is one line of text, followed from frame to frame.
import {
  boxAround,
  lengthOf,
  placeIn,
  pointIn,
  thicknessOf,
} from '../ocr/quads.js';
import {NO_VOTES, figuresOf, readAlike, withVote} from './ballot.js';
import {takePatch} from './patch.js';
import {haveSameExtent, visibleStretch} from './places.js';

// For how many frames after it was last recognised a line keeps its chip.
const GRACE = {changed: 1, unclear: 2};
// A blur that lasts longer is as good as the picture will get.
const PASSING_BLUR = 6;
// In thicknesses of the line. The margin shows a digit that is added to a price.
const PATCH_MARGIN = 0.5;
const WORDS_PATCH = 4;
const EDGE_INSET = 0.3;
const EMERGED = 0.4;

export const createTrack = (id, quad, replaces) => ({
  id,
  quad,
  // The quad in the frame in which it was detected, whose edges may have cut it short.
  detected: quad,
  // The tracks that stay on show in its place until it has been read.
  replaces,
  ballot: NO_VOTES,
  line: null,
  // The same line with its words read for translation.
  words: null,
  // The stretch of it that was inside the frame both then and when it was read.
  readable: null,
  // The stretches that hold a price or a part of one.
  priced: [],
  patch: null,
  // It was put together from what the detector found, and would be cut up again.
  isMended: false,
  verdict: 'same',
  // Frame numbers.
  readAt: 0,
  checkedAt: 0,
  recognisedAt: 0,
  sharpAt: 0,
});

const UNREAD = {text: '', chars: [], confidence: 0, vertical: false};

/** One of the track's readings as a Line, placed where the track is now. */
export const lineOfTrack = ({quad, line}, reading = line) => ({
  ...(reading ?? UNREAD),
  quad,
  box: boxAround(quad),
});

export const hasText = ({line}) => Boolean(line?.text.trim() || line?.script);

export const isPriced = track => track.priced.length > 0;

export const isDoubted = ({verdict}) => verdict in GRACE;

export const isLost = (track, now) =>
  isDoubted(track) && now - track.recognisedAt > GRACE[track.verdict];

export const isInBlur = (track, now) =>
  track.verdict === 'unclear'
    ? !isLost(track, now)
    : track.verdict === 'blurred' && now - track.sharpAt <= PASSING_BLUR;

const unitOf = quad => thicknessOf(quad) / lengthOf(quad);

/** Whether a line that ran up to the frame's edge has since moved inwards. */
export const hasEmerged = ({quad, readable}, frame) => {
  if (!readable) {
    return false;
  }
  const unit = unitOf(quad);
  const [atStart, atEnd] = [readable.start > -unit, readable.end < 1 + unit];
  const visible = (atStart || atEnd) && visibleStretch(quad, frame);
  return (
    (atStart && visible.start < readable.start - EMERGED * unit) ||
    (atEnd && visible.end > readable.end + EMERGED * unit)
  );
};

// Reading finds the direction of a line, and with it the order of the corners.
const adoptQuad = (track, quad, frame) => {
  track.detected = quad.map(corner =>
    pointIn(track.detected, ...placeIn(track.quad, corner)),
  );
  track.quad = quad;
  const [then, present] = [track.detected, quad].map(place =>
    visibleStretch(place, frame),
  );
  track.readable = {
    start: Math.max(then.start, present.start),
    end: Math.min(then.end, present.end),
  };
};

/** Counts a reading of the track in frame `now`. */
export const addReading = (track, line, {frame, now, isHasty}) => {
  const [before] = track.replaces;
  const carriesOn =
    track.replaces.length === 1 &&
    haveSameExtent(before.quad, track.quad) &&
    (readAlike(before.line, line) ||
      !(isDoubted(before) || hasEmerged(before, frame)));
  if (carriesOn) {
    track.id = before.id;
    track.ballot = isDoubted(before)
      ? withVote(NO_VOTES, before.line)
      : before.ballot;
    track.words = isDoubted(before) ? null : before.words;
  }
  const ballot = withVote(track.ballot, line, {isHasty});
  if (track.line && !readAlike(track.line, ballot.leader.line)) {
    track.words = null;
  }
  if (!track.line || ballot.leader.line === line) {
    adoptQuad(track, line.quad, frame);
  }
  Object.assign(track, {
    ballot,
    line: ballot.leader.line,
    replaces: [],
    verdict: 'same',
    readAt: now,
    checkedAt: now,
    recognisedAt: now,
    sharpAt: now,
  });
};

/** Has the line read afresh. Its present reading stays on show meanwhile. */
export const forgetReadings = track =>
  Object.assign(track, {ballot: NO_VOTES, words: null});

/** Keeps a picture of the line's prices, else of its figures, else of its middle. */
export const renewPatch = (track, pyramid) => {
  const unit = unitOf(track.quad);
  const parts = isPriced(track) ? track.priced : figuresOf(track.line);
  const wanted = parts.length
    ? {
        start: Math.min(...parts.map(({start}) => start)) - PATCH_MARGIN * unit,
        end: Math.max(...parts.map(({end}) => end)) + PATCH_MARGIN * unit,
      }
    : {
        start: Math.max(0, 0.5 - (WORDS_PATCH * unit) / 2),
        end: Math.min(1, 0.5 + (WORDS_PATCH * unit) / 2),
      };
  const visible = visibleStretch(track.quad, pyramid[0]);
  const start = Math.max(wanted.start, visible.start + EDGE_INSET * unit);
  const end = Math.min(wanted.end, visible.end - EDGE_INSET * unit);
  const isWorthIt = hasText(track) && end - start > EDGE_INSET * unit;
  track.patch = isWorthIt ? takePatch(track.quad, {start, end}, pyramid) : null;
};
