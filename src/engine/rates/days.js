// Publication days are YYYY-MM-DD texts with no time zone, so they sort as text.
const DAY = 86400000;

export const dayOf = time => new Date(time).toISOString().slice(0, 10);

export const shiftDay = (day, count) => dayOf(Date.parse(day) + count * DAY);

export const daysBetween = (first, last) =>
  (Date.parse(last) - Date.parse(first)) / DAY;

export const isDay = text =>
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  !Number.isNaN(Date.parse(text)) &&
  dayOf(text) === text;

export const isWeekend = day => [0, 6].includes(new Date(day).getUTCDay());

export const earlier = (a, b) => (a < b ? a : b);

export const later = (a, b) => (a > b ? a : b);
