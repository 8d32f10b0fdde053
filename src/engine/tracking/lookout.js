// Decides in which frames the detector runs, as it costs far more than following lines.
import {centred, dot} from './leastSquares.js';
import {COARSEST, sampleGrid} from './pyramid.js';
import {STILL, distance, followedBy, moved} from './similarity.js';

// The detector's working area for a rough look. A close look takes that of a photo.
export const ROUGH_PIXELS = 200000;
// Text thinner than this at the rough size may hide more that is thinner still.
const SMALL_TEXT = 20;
// On a page of text this thin, the rough lines are not worth reading before the close look.
const TINY_TEXT = 16;

// In frames.
const CHANGE_PAUSE = {reading: 8, withPrices: 5, without: 3};
const ROUTINE_PAUSE = {first: 12, longest: 48};

const GRID_STEP = 32;
const CHANGED_BRIGHTNESS = 18;
const CHANGED_POINTS = 3;
// Shares of the frame's shorter side.
const NEW_GROUND = 0.12;
const AT_REST = 0.02;

const overview = (pyramid, {a, b, dx, dy}) => {
  const {width, height} = pyramid[0];
  return centred(
    sampleGrid(pyramid, COARSEST, {
      origin: moved({a, b, dx, dy}, [GRID_STEP, GRID_STEP]),
      along: [a * GRID_STEP, b * GRID_STEP],
      down: [-b * GRID_STEP, a * GRID_STEP],
      columns: Math.floor(width / GRID_STEP) - 1,
      rows: Math.floor(height / GRID_STEP) - 1,
    }),
  );
};

const travelOf = (motion, {width, height}) =>
  Math.max(
    ...[
      [0, 0],
      [width, height],
    ].map(corner => distance(corner, moved(motion, corner))),
  ) / Math.min(width, height);

export const isResting = (motion, frame) =>
  motion !== null && travelOf(motion, frame) < AT_REST;

const looksDifferent = (old, current) => {
  // Exposure may have changed, but not by any factor.
  const gain = Math.min(
    1.5,
    Math.max(0.6, dot(old, current) / (dot(old, old) + 1)),
  );
  let count = 0;
  for (let i = 0; i < old.length; i++) {
    const change = current[i] - gain * old[i];
    count +=
      change > CHANGED_BRIGHTNESS || change < -CHANGED_BRIGHTNESS ? 1 : 0;
  }
  return count >= CHANGED_POINTS;
};

export const createLookout = () => {
  let last = null;
  let routinePause = ROUTINE_PAUSE.first;

  const choose = (
    pyramid,
    motion,
    {isAtRest, hasPrices, isPriceChanged, isUnsure, isBlurred, isBusy},
  ) => {
    if (!last || isPriceChanged) {
      return 'rough';
    }
    last.age++;
    last.motion = followedBy(last.motion, motion ?? STILL);
    if (isBlurred) {
      return null;
    }
    const isViewChanged = () =>
      travelOf(last.motion, pyramid[0]) > NEW_GROUND ||
      looksDifferent(last.overview, overview(pyramid, last.motion));
    if (last.kind === 'rough' && isAtRest) {
      // With no text to follow, only the view itself shows that the camera is still sweeping.
      const isWanted = () =>
        last.hasSmallText || (!hasPrices && !isViewChanged());
      if (isBusy ? last.isMostlyTiny : isWanted()) {
        return 'close';
      }
    }
    const pause =
      CHANGE_PAUSE[isBusy ? 'reading' : hasPrices ? 'withPrices' : 'without'];
    if (last.age >= pause && (isUnsure || isViewChanged())) {
      return 'rough';
    }
    return last.age >= routinePause && !isBusy ? 'routine' : null;
  };

  return {
    /**
     * The look that this frame needs, if any: 'rough' after a change, 'close' once the view has
     * come to rest, and now and then 'routine', for what the pixel checks may have missed.
     */
    choose,

    /** `sizes` are the thicknesses of the lines that were unread before or after the look. */
    record(kind, pyramid, sizes) {
      const {width, height} = pyramid[0];
      const scale = Math.sqrt(ROUGH_PIXELS / (width * height));
      routinePause =
        kind === 'routine'
          ? Math.min(ROUTINE_PAUSE.longest, 2 * routinePause)
          : ROUTINE_PAUSE.first;
      last = {
        kind,
        hasSmallText: sizes.some(size => size * scale < SMALL_TEXT),
        isMostlyTiny:
          sizes.filter(size => size * scale < TINY_TEXT).length >
          sizes.length / 2,
        age: 0,
        motion: STILL,
        overview: overview(pyramid, STILL),
      };
    },
  };
};
