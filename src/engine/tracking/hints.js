// What to tell the user while no chip shows.
import {COARSEST} from './pyramid.js';

// Brightness that nearly all of the frame is under. The gap keeps the hint from blinking.
const DARK = {comes: 48, goes: 60};
const BRIGHT_SHARE = 0.02;
// Frames without a price before a hint is given.
const PATIENCE = {dark: 3, nothing: 12};

const isDarkerThan = (limit, pyramid) => {
  const {data} = pyramid[COARSEST];
  let bright = 0;
  for (let i = 0; i < data.length; i++) {
    bright += data[i] > limit ? 1 : 0;
  }
  return bright < BRIGHT_SHARE * data.length;
};

/** Gives a function from each frame's state to its hint: null, 'dark' or 'nothing'. */
export const createHinter = () => {
  let hint = null;
  let emptyFrames = 0;
  return ({pyramid, hasChips, isBusy}) => {
    emptyFrames = hasChips ? 0 : emptyFrames + 1;
    if (emptyFrames < PATIENCE.dark) {
      hint = null;
    } else if (
      isDarkerThan(hint === 'dark' ? DARK.goes : DARK.comes, pyramid)
    ) {
      hint = 'dark';
    } else if (hint === 'dark') {
      [hint, emptyFrames] = [null, 0];
    } else if (emptyFrames >= (isBusy ? 3 : 1) * PATIENCE.nothing) {
      hint = 'nothing';
    }
    return hint;
  };
};
