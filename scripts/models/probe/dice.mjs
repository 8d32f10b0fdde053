import {seededRandom} from '../../scenes/random.mjs';

/** Seeded dice, so that a fit can be repeated. */
export const createDice = seed => {
  const next = seededRandom(seed);
  const between = (low, high) => low + next() * (high - low);
  const whole = (low, high) => Math.floor(between(low, high + 1));
  return {
    between,
    whole,
    chance: share => next() < share,
    pick: list => list[whole(0, list.length - 1)],
  };
};
