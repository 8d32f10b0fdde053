export const HOUR = 3600000;

// Clocks drift and get corrected by about this much.
const CLOCK_SLACK = 5 * 60000;

/** Milliseconds since an ISO time. Infinite if the clock has been set back past it. */
export const ageOf = (instant, now) => {
  const age = now - Date.parse(instant);
  return age < -CLOCK_SLACK ? Infinity : Math.max(0, age);
};

export const isDue = (snapshot, now) =>
  !snapshot || ageOf(snapshot.fetchedAt, now) > HOUR;

export const isStale = age => age > 24 * HOUR;
