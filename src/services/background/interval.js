export const INTERVAL_MINUTES = 4 * 60;
