import {FREE_PAIRS} from 'engine/alerts/limits';
import {counted, currency} from './common';

export const watchlist = {
  tab: unseen =>
    unseen > 0
      ? `Watchlist, ${counted(unseen, 'triggered alert')}`
      : 'Watchlist',
  show: 'Show',
  pairs: 'Pairs',
  alerts: unseen => (unseen > 0 ? `Alerts · ${unseen}\u00a0new` : 'Alerts'),
  add: 'Add pair',
  addFirst: 'Choose currencies',
  emptyTitle: 'No favorite pairs yet',
  empty: 'Add a pair to follow its rate, scan with it and set alerts.',
  names: (from, to) => `${from} to ${to}`,
  options: ({from, to}) => `Chart and options for ${from} to ${to}`,
  setAlert: 'Set alert',
  setAlertFor: ({from, to}) => `Set alert for ${from} to ${to}`,
  alertCount: (count, state) => `${count} ${state}`,
  noAlerts: 'No alerts',
  inUse: 'In use',
  readOnly: 'Read-only',
  unlock: 'Unlock',
  lapsed: `Premium has ended. Pairs beyond your ${FREE_PAIRS} oldest are kept, read-only.`,
  used: count => `${count} of ${FREE_PAIRS} free pairs`,
  activate: 'Make active',
  activated: pair => `${currency.pair(pair)} is now used for scanning`,
  moveUp: 'Move up',
  moveDown: 'Move down',
  place: (place, count) => `Place ${place} of ${count} in your watchlist`,
  delete: 'Delete pair',
  deleteTitle: pair => `Delete ${currency.pair(pair)}?`,
  deleteText: alerts =>
    alerts === 0
      ? 'It has no alerts.'
      : `Its ${counted(alerts, 'alert')} will be deleted with it.`,
  deleted: pair => `${currency.pair(pair)} deleted`,
  from: 'From',
  to: 'To',
  swap: 'Swap',
  save: 'Add to watchlist',
  error: {
    same: () => 'Choose two different currencies.',
    duplicate: pair => `${currency.pair(pair)} is already in your watchlist.`,
  },
  added: pair => `${currency.pair(pair)} added`,
};
