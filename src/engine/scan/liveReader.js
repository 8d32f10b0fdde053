// Frames in, steady chips out. docs/live-view.md describes the steps.
import {boxAround} from '../ocr/quads.js';
import {showPrices} from '../tracking/chips.js';
import {followTracks} from '../tracking/follow.js';
import {createHinter} from '../tracking/hints.js';
import {interpret} from '../tracking/interpret.js';
import {ROUGH_PIXELS, createLookout, isResting} from '../tracking/lookout.js';
import {mergeDetection} from '../tracking/merge.js';
import {sizeOf} from '../tracking/places.js';
import {
  linesToAudit,
  linesToRead,
  wordsToRead,
} from '../tracking/readingQueue.js';
import {
  forgetReadings,
  hasEmerged,
  hasText,
  isDoubted,
  isInBlur,
  isLost,
  isPriced,
  renewPatch,
} from '../tracking/track.js';
import {createTrackReader} from '../tracking/trackReader.js';

// A camera that is starting or stopping may give a frame of a few pixels.
const LEAST_SIDE = 64;

const isUnread = ({line}) => !line;

const summarise = (tracks, frame, now) => {
  const priced = tracks.filter(isPriced);
  const isChanged = track => isDoubted(track) && !isInBlur(track, now);
  return {
    isPriceChanged: priced.some(isChanged),
    isUnsure: tracks.some(
      track =>
        isLost(track, now) ||
        track.verdict === 'clearer' ||
        hasEmerged(track, frame),
    ),
    isBlurred:
      priced.filter(track => isInBlur(track, now)).length > priced.length / 2,
    isBusy: tracks.some(isUnread),
  };
};

const hasWords = ({words}) =>
  words && !words.unreadable && /\p{L}/u.test(words.text);

const wordsOf = (tracks, now) =>
  tracks
    .filter(track => hasWords(track) && !isLost(track, now))
    .map(({id, words, quad}) => ({id, text: words.text, box: boxAround(quad)}));

/** Reads frames of one size, each taken after the last. */
const createView = (ocr, nextId) => {
  const lookout = createLookout();
  const hintFor = createHinter();
  let now = 0;
  let tracks = [];
  // The last frame in which the tracks were where they are.
  let reference = null;
  let needsMending = false;
  let page = null;
  let shown = [];

  const detect = async (frame, pyramid, look) => {
    const quads = await ocr.detect(
      frame,
      look === 'close' ? {} : {pixels: ROUGH_PIXELS},
    );
    const merged = mergeDetection(tracks, quads, {frame, look, now, nextId});
    const unread = [...tracks, ...merged].filter(isUnread);
    lookout.record(
      look,
      pyramid,
      unread.map(({quad}) => sizeOf(quad)),
    );
    tracks = merged;
    reference = pyramid;
  };

  /** Does this frame's share of the reading, prices first. Tells whether there was any. */
  const readShare = async (frame, look, {currency, labels, isAtRest}) => {
    const reader = createTrackReader(ocr, frame, {
      currency,
      isAtRest,
      now,
      nextId,
    });
    const due =
      look === 'close' ? [] : linesToRead(tracks, frame, {isAtRest, now});
    if (look === 'routine' && !due.length) {
      due.push(...linesToAudit(tracks, now));
    }
    if (due.length) {
      needsMending ||= look !== 'routine' && due.some(isUnread);
      const quick =
        look === 'rough' &&
        due.every(({line, replaces}) => !line && !replaces.length);
      tracks = await reader.read(tracks, due, {quick});
    }
    if (look) {
      return true;
    }
    if (needsMending && !tracks.some(isUnread)) {
      tracks = await reader.mend(tracks);
      needsMending = false;
      return true;
    }
    const wordsDue =
      labels && !due.length ? wordsToRead(tracks, frame, now) : [];
    if (wordsDue.length) {
      await reader.readWords(wordsDue);
    }
    return due.length + wordsDue.length > 0;
  };

  return async (frame, {currency, premium, labels}) => {
    const pyramid = await ocr.pyramid(frame);
    const followed = followTracks(tracks, reference, pyramid, ++now);
    const hasLeft = followed.tracks.length < tracks.length;
    tracks = followed.tracks;
    reference = followed.motion ? pyramid : reference;

    const isAtRest = isResting(followed.motion, frame);
    const look = lookout.choose(pyramid, followed.motion, {
      ...summarise(tracks, frame, now),
      isAtRest,
      hasPrices: shown.length > 0,
    });
    if (look) {
      await detect(frame, pyramid, look);
    }
    const hasRead = await readShare(frame, look, {currency, labels, isAtRest});

    const isNewCurrency = page && page.currency !== currency;
    if (hasRead || hasLeft || isNewCurrency || page.premium !== premium) {
      page = {currency, premium, ...interpret(tracks, {currency, premium})};
    }
    tracks
      .filter(({readAt}) => readAt === now)
      .forEach(track => renewPatch(track, pyramid));
    const isPageRead = !needsMending && !tracks.some(isUnread);
    shown = showPrices(page.prices, isNewCurrency ? [] : shown, {
      isPageRead,
      isAtRest,
      now,
      nextId,
    });
    if (isNewCurrency) {
      // The currency also guides the reading of signs and scripts.
      tracks.filter(hasText).forEach(forgetReadings);
    }

    return {
      chips: shown.map(({chip}) => chip),
      lines: labels ? wordsOf(tracks, now) : [],
      pageCurrency: shown.length ? page.pageCurrency : null,
      hint: hintFor({
        pyramid,
        hasChips: shown.length > 0,
        isBusy: !isPageRead,
      }),
    };
  };
};

/** Gives readFrame(frame, {currency, premium, labels}), to be called for one frame at a time. */
export const createLiveReader = ocr => {
  let lastId = 0;
  let view = null;
  return async (frame, options) => {
    const {width, height} = frame;
    if (Math.min(width, height) < LEAST_SIDE) {
      return {
        width,
        height,
        chips: [],
        lines: [],
        pageCurrency: null,
        hint: null,
      };
    }
    const isSameShape = view?.width === width && view.height === height;
    const current = isSameShape
      ? view
      : {width, height, read: createView(ocr, () => ++lastId)};
    // A frame that fails half-way leaves nothing behind.
    view = null;
    const result = await current.read(frame, options);
    view = current;
    return {width, height, ...result};
  };
};
