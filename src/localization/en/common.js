import {MAX_TYPED_DIGITS} from 'engine/money/typedNumber';

export const counted = (count, noun) =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  done: 'Done',
  loading: 'Loading…',
  openSettings: 'Open settings',
  retry: 'Try again',
  save: 'Save',
};

export const tabs = {
  Scanner: 'Scanner',
  Converter: 'Converter',
  Watchlist: 'Watchlist',
  History: 'History',
  Settings: 'Settings',
};

export const currency = {
  named: (name, code) => `${name} (${code})`,
  option: (name, code, chosen) =>
    `${name} (${code})${chosen ? ', selected' : ''}`,
  pair: ({from, to}) => `${from} → ${to}`,
  withoutRate: code => `${code} · no rate available`,
  search: 'Search by currency, code or country',
  noMatch: 'No currency found',
  noMatchHelp: 'Try its three-letter code or the name of the country.',
};

export const typedNumber = {
  empty: 'Enter a number.',
  negative: 'The number cannot be negative.',
  invalid: 'Use digits with one decimal comma or point, like 1234.50.',
  tooLong: `Use at most ${MAX_TYPED_DIGITS} digits.`,
  understoodAs: number => `Read as ${number}`,
};

export const storage = {
  failedTitle: 'Your data could not be opened',
  failed:
    'Nothing has been changed or deleted. Free some space on this device and try again.',
  otherTab: 'Close the app’s other tab to go on here.',
  tooNewTitle: 'Update the app',
  tooNew:
    'Your data was saved by a newer version. It is untouched, and opens again after the update.',
  saveFailed:
    'Your latest changes are not saved. The device may be out of space.',
  setAside:
    'Some damaged data could not be read and was set aside. The rest is intact.',
};

export const fault = {
  inFlow: 'Something went wrong. Try again.',
  title: 'Something went wrong',
  text: 'This screen could not be shown. What you saved is untouched.',
};
