import {FREE_ALERTS} from 'engine/alerts/limits';
import {TARGET_DECIMALS} from 'engine/alerts/target';
import {counted, currency} from './common';
import {moment, shortDay} from './rates';

const DIRECTIONS = {above: 'Above', below: 'Below'};

export const alerts = {
  channel: 'Rate alerts',
  notice: ({pair, direction, target, rate, date, sample}) => ({
    title: `${currency.pair(pair)} reached your target`,
    body: `1 ${pair.from} = ${rate} ${pair.to} (${sample ? 'sample rate' : 'rate'} of ${shortDay(date)}). Your target: ${target} or ${direction}.`,
  }),
  gone: 'That alert has been deleted.',
  state: {active: 'Active', triggered: 'Triggered', paused: 'Paused'},
  condition: (direction, target) => `${DIRECTIONS[direction]} ${target}`,
  named: (action, {from, to}, condition) =>
    `${action}: ${from} to ${to}, ${condition}`,
  triggered: (rate, instant, now) => `Reached ${rate} ${moment(instant, now)}`,
  rateOf: day =>
    `Rate of ${shortDay(day)}. It stays quiet until you reactivate it.`,
  away: (rate, up, percent) =>
    `Now ${rate}. It has to ${up ? 'rise' : 'fall'} ${percent}.`,
  met: rate =>
    `Now ${rate}, which meets the target. It fires at the next check.`,
  paused: rate => `Now ${rate}. It is not checked while paused.`,
  noRate: 'This pair has no rate yet, so it cannot be checked.',
  notChecked: 'The last check brought no rate for this pair.',
  locked: 'Read-only since Premium ended.',
  pause: 'Pause',
  activate: {paused: 'Resume', triggered: 'Reactivate'},
  edit: 'Edit',
  delete: 'Delete alert',
  deleteTitle: 'Delete this alert?',
  deleteText: (pair, condition) =>
    `${currency.pair(pair)}, ${condition.toLowerCase()}. The pair stays in your watchlist.`,
  deleted: 'Alert deleted',
  add: 'New alert',
  addFirst: 'Set an alert',
  used: count => `${count} of ${FREE_ALERTS} free alerts`,
  emptyTitle: 'No alerts yet',
  empty:
    'Name your rate and get a notification when it is reached. No account needed.',
  check: 'Check now',
  checking: 'Checking…',
  neverChecked: 'Not checked yet',
  notifications: {
    denied: 'Notifications are off, so triggered alerts show only here.',
    deniedInBrowser:
      'Notifications are off, so triggered alerts show only here. Allow them in this site’s settings in your browser.',
    unasked: 'Notifications are off until you allow them.',
    allow: 'Allow',
  },
  background: {
    off: 'Background refresh is off, so alerts are checked only when you open the app.',
    turnOn: 'Turn on',
    denied:
      'Background App Refresh is off for this app, so alerts are checked only when you open it.',
    restricted:
      'Background App Refresh is restricted on this device, so alerts are checked only when you open the app.',
    available: 'Checked about every 4 hours, when your phone allows.',
    whileOpen: 'Checked about every 4 hours while this tab is open.',
  },
};

export const alertEditor = {
  title: {new: 'New alert', edit: 'Your alert'},
  changePair: ({from, to}) => `${from} to ${to}, change pair`,
  pairs: 'Pair',
  joinsWatchlist: 'Saving adds this pair to your watchlist.',
  direction: 'Direction',
  directions: DIRECTIONS,
  target: ({from, to}) => `Target rate, in ${to} per ${from}`,
  quick: percent => `${percent > 0 ? '+' : '−'}${Math.abs(percent)}%`,
  quickLabel: percent =>
    `${Math.abs(percent)}% ${percent > 0 ? 'above' : 'below'} the current rate`,
  error: {
    empty: 'Enter a target rate.',
    zero: 'The target must be greater than 0.',
    negative: 'The target must be greater than 0.',
    decimals: `Use at most ${TARGET_DECIMALS} decimals.`,
    twin: 'You already have this alert.',
  },
  distance: (up, percent) =>
    `The rate has to ${up ? 'rise' : 'fall'} ${percent} to get there.`,
  met: 'Already met. It will fire at the next check, not when you save.',
  metWhilePaused: 'Already met. Once resumed, it will fire at the next check.',
  flip: direction => `Use ${direction}`,
  inverted: ({from, to}) =>
    `That looks like a rate for ${to} → ${from}, not ${from} → ${to}.`,
  tiny: ({from, to}, inverse) =>
    `This rate is too small for a precise target. The other way round, 1\u00a0${to} is ${inverse}\u00a0${from}.`,
  swap: 'Swap',
  reached: (count, total, day) =>
    `The target was met on ${count} of these ${counted(total, 'published day')}, last on ${shortDay(day)}.`,
  neverReached: total =>
    `The target was not met on any of these ${counted(total, 'published day')}.`,
  published: {
    ecb: 'This rate is published once each working day, around 16:00 Central European Time. Moves within a day are not seen.',
    blend:
      'This rate is blended from central banks, which publish about once a day at different hours. Moves in between are not seen.',
    sample:
      'These are sample rates and do not move. Real ones are published about once each working day.',
  },
  save: 'Save alert',
  saveAndReactivate: 'Save and reactivate',
  saved: 'Alert saved',
  discardTitle: 'Discard your changes?',
  discardText: 'This alert has not been saved.',
  discard: 'Discard',
};
