import {counted} from './common';

export const history = {
  emptyTitle: 'No saved scans',
  empty: 'Freeze a tag, menu or receipt and save it to keep it here.',
  scan: 'Scan a price',
  failedTitle: 'History could not be opened',
  failed: 'Your saved scans are untouched.',
  unreadable: 'This scan could not be read',
  summary: (count, first) =>
    first
      ? `${first}${count > 1 ? ` and ${count - 1} more` : ''}`
      : 'No prices',
  delete: when => `Delete the scan of ${when}`,
  deleteUnreadable: 'Delete the unreadable scan',
  deleteTitle: 'Delete this scan?',
  deleteText: 'Its prices and picture are removed from this device.',
  clear: 'Clear all',
  clearTitle: 'Clear History?',
  clearText: count =>
    `This removes ${counted(count, 'saved scan')} from this device, pictures included.`,
  saveFailed: 'The scan could not be saved. The device may be out of space.',
  deleteFailed: 'That could not be deleted. Try again.',
};
