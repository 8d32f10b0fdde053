import {MAX_PHOTO_MEGAPIXELS} from 'engine/scan/limits';
import {counted} from './common';

export const scanner = {
  shutter: 'Freeze and list the prices',
  importPhoto: 'Scan a photo',
  settings: 'Open Settings',
  torch: 'Torch',
  zoom: factor => `${factor}×`,
  zoomLabel: factor => `Zoom, now ${factor} times`,
  scansLeft: count => `${counted(count, 'scan')} left`,
  starting: 'Getting ready…',
  hint: {
    dark: 'Too dark to read. Find more light.',
    nothing: 'No prices yet. Move closer and hold still.',
    noLiveFrames: 'Live prices are not available here. Press the shutter.',
  },
  crowded: count => `${count} more. Move closer or press the shutter.`,
  shutterFailed: 'The picture could not be taken. Try again.',
  pickFailed: 'Your photos could not be opened.',
  useConverter: 'Type an amount instead',
  allowCamera: 'Allow the camera',
  blocked: {
    unasked: {
      title: 'Point at a price',
      text: 'The camera reads prices as you point. Pictures never leave this device.',
    },
    denied: {
      title: 'The camera is turned off',
      text: 'Allow the camera for this app in your settings to see prices as you point. Pictures never leave this device.',
    },
    noCamera: {
      title: 'No camera found',
      text: 'You can still scan a photo or type an amount.',
    },
    failed: {
      title: 'The camera did not start',
      text: 'Another app may be using it.',
    },
    noModels: {
      title: 'Scanning is not available',
      text: 'The text recognition models are missing from this copy of the app.',
    },
    recognizer: {
      title: 'Text recognition did not start',
      text: 'The device may be low on memory. Close other apps and try again.',
    },
  },
};

export const price = {
  converted: (original, converted) => `${original} → ${converted}`,
  spoken: (original, converted) =>
    converted ? `${original} is ${converted}` : original,
  qualifier: {
    // U+FFFD stands for a glyph that the camera cannot read.
    per: ({unit}) => (unit.includes('\ufffd') ? 'per unit' : `/${unit}`),
    for: ({count}) => `for ${count}`,
    beforeTax: () => 'before tax',
    withTax: () => 'with tax',
    discount: () => 'off',
    from: () => 'or more',
    upTo: () => 'at most',
  },
  doubt: {
    thousands: 'Thousands assumed',
    digit: 'Hard to read',
    cents: 'Cents assumed',
    incomplete: 'Small digits not included',
  },
  lessThan: amount => `<${amount}`,
  edited: 'Edited',
  useInstead: amount => `Use ${amount}`,
  noRate: 'No rate',
  otherCurrency: name => `These prices look like ${name}.`,
  switchTo: code => `Use ${code}`,
  edit: 'Correct this price',
  readAs: text => `Read as “${text}”`,
  amount: 'Amount',
  currency: 'Currency',
  notAPrice: 'This is not a price',
};

const again = 'No scan was used.';

export const scanResult = {
  title: 'Scan result',
  reading: 'Reading prices…',
  readingNames: 'Reading names…',
  picture: 'The scanned picture',
  enlarge: 'Enlarge the picture',
  shrink: 'Shrink the picture',
  prices: count => counted(count, 'price'),
  pricesToCome: 'Prices',
  otherText: 'Other text',
  changeSource: 'Change source currency',
  rateOn: (rate, day) => `${rate} on ${day}`,
  save: 'Save to History',
  saved: 'Saved to History',
  noPrices:
    'No prices found. Move closer, hold the phone straight and avoid glare.',
  unreadable:
    'Translation unavailable: the camera cannot read this script, only its prices.',
  backToScanner: 'Back to Scanner',
  discardTitle: 'Leave without saving?',
  discardText: 'Your corrections to this scan will be lost.',
  discard: 'Leave',
  failedTitle: 'This picture could not be read',
  failed: {
    notImage: `The file is not a picture that this device can open. Choose a JPEG, PNG or WebP photo. ${again}`,
    cutOff: `The file is cut off or damaged. Save or download the photo again. ${again}`,
    tooLarge: `The photo is over ${MAX_PHOTO_MEGAPIXELS} megapixels. Crop it or choose a smaller one. ${again}`,
    noModels: `${scanner.blocked.noModels.text} ${again}`,
    failed: 'Text recognition failed. Try again.',
  },
};
