/** Numbers in 0..1 that are the same on every run (the Park-Miller generator). */
export const seededRandom = seed => () => {
  seed = (seed * 48271) % 2147483647;
  return seed / 2147483647;
};
