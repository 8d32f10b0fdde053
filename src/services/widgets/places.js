// The native projects name these too, and `npm run check:phones` holds them together.
export const APP_GROUP = 'group.app.pricescanner';
export const SNAPSHOT_FILE = 'widgets.json';
export const LINK_PREFIX = 'pricescanner://';
export const WATCHLIST_PATH = 'watchlist';

/** Android's provider classes, with the panel of the snapshot that each one draws. */
export const ANDROID_WIDGETS = {HomeWidget: 'home', LockWidget: 'lock'};
