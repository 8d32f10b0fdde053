// Frames in, steady chips out. docs/live-view.md describes the steps.
import {readLabels, readLines} from '../ocr/index.js';
import {boxAround} from '../ocr/quads.js';
import {NO_VOTES, figuresOf} from '../tracking/ballot.js';
import {interpret, showPrices} from '../tracking/chips.js';
import {followTracks} from '../tracking/follow.js';
import {createHinter} from '../tracking/hints.js';
import {ROUGH_PIXELS, createLookout} from '../tracking/lookout.js';
import {mergeDetection} from '../tracking/merge.js';
import {sizeOf} from '../tracking/places.js';
import {
  linesToAudit,
  linesToRead,
  wordsToRead,
} from '../tracking/readingQueue.js';
import {
  addReading,
  isDoubted,
  isInBlur,
  isLost,
  isPriced,
  renewPatch,
} from '../tracking/track.js';

// A camera that is starting or stopping may give a frame of a few pixels.
const LEAST_SIDE = 64;

const isUnread = ({line}) => !line;

const summarise = (tracks, now) => {
  const priced = tracks.filter(isPriced);
  const isChanged = track => isDoubted(track) && !isInBlur(track, now);
  return {
    hasPrices: priced.length > 0,
    isPriceChanged: priced.some(isChanged),
    isUnsure: tracks.some(
      track => isLost(track, now) || track.verdict === 'clearer',
    ),
    isBlurred: priced.some(track => isInBlur(track, now)),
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
  let page = null;
  let shown = [];

  const detect = async (frame, pyramid, look) => {
    const quads = await ocr.detect(
      frame,
      look === 'close' ? {} : {pixels: ROUGH_PIXELS},
    );
    const merged = mergeDetection(tracks, quads, {look, now, nextId});
    const unread = [...tracks, ...merged].filter(isUnread);
    lookout.record(
      look,
      pyramid,
      unread.map(({quad}) => sizeOf(quad)),
    );
    tracks = merged;
    reference = pyramid;
  };

  const read = async (frame, due, currency) => {
    const lines = await readLines(
      ocr,
      frame,
      due.map(({quad}) => quad),
      {currency},
    );
    const replaced = new Set(due.flatMap(({replaces}) => replaces));
    due.forEach((track, i) => addReading(track, lines[i], frame, now));
    tracks = tracks.filter(track => !replaced.has(track));
  };

  const readWords = async (frame, due, currency) => {
    const lines = due.map(({line, quad}) => ({
      ...line,
      quad,
      box: boxAround(quad),
    }));
    const better = await readLabels(ocr, frame, lines, {currency});
    due.forEach((track, i) => (track.words = better[i]));
  };

  return async (frame, {currency, premium, labels}) => {
    const pyramid = await ocr.pyramid(frame);
    const followed = followTracks(tracks, reference, pyramid, ++now);
    const hasLeft = followed.tracks.length < tracks.length;
    tracks = followed.tracks;
    reference = followed.motion ? pyramid : reference;

    const look = lookout.choose(
      pyramid,
      followed.motion,
      summarise(tracks, now),
    );
    if (look) {
      await detect(frame, pyramid, look);
    }
    const due = look === 'close' ? [] : linesToRead(tracks, frame, now);
    if (look === 'routine' && !due.length) {
      due.push(...linesToAudit(tracks, now));
    }
    if (due.length) {
      await read(frame, due, currency);
    }
    const wordsDue =
      labels && !look && !due.length ? wordsToRead(tracks, frame, now) : [];
    if (wordsDue.length) {
      await readWords(frame, wordsDue, currency);
    }

    const isNewCurrency = page && page.currency !== currency;
    const isNewPage = look || hasLeft || due.length || wordsDue.length;
    if (isNewPage || isNewCurrency || page.premium !== premium) {
      page = {currency, premium, ...interpret(tracks, {currency, premium})};
    }
    due.forEach(track => renewPatch(track, pyramid));
    shown = showPrices(page.prices, isNewCurrency ? [] : shown, {now, nextId});
    // The currency also guides the reading of signs and scripts, so the next frames read again.
    for (const track of isNewCurrency ? tracks.filter(({line}) => line) : []) {
      track.words = null;
      track.ballot = figuresOf(track.line).length ? NO_VOTES : track.ballot;
    }

    return {
      chips: shown.map(({chip}) => chip),
      lines: labels ? wordsOf(tracks, now) : [],
      pageCurrency: shown.length ? page.pageCurrency : null,
      hint: hintFor({
        pyramid,
        hasChips: shown.length > 0,
        isBusy: tracks.some(isUnread),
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
