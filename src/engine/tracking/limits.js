/** Cameras shrink a live frame to this many pixels on its longer side. */
export const LIVE_LONG_SIDE = 1280;
