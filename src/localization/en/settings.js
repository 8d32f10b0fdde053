export const settings = {
  currencies: 'Currencies',
  homeCurrency: 'Home currency',
  sourceCurrency: 'Currency where you travel',
  translation: 'Translation',
  rates: 'Rates',
  bgRefresh: 'Background refresh',
  bgRefreshDetail: 'Checks rates and alerts about every 4 hours',
  ratesSource:
    'Rates come from Frankfurter: the European Central Bank’s reference rates for major currencies, and a blend of central banks’ rates for the others.',
  premium: 'Premium',
  about: 'About',
  privacy: 'Privacy',
  privacyNote:
    'No account, ads or tracking. Pictures are read on this device and never leave it. The app goes online only to download rates and language packs, and never says which currencies you use.',
  credits: 'Credits',
};

export const credits = [
  [
    'PP-OCR text recognition models',
    'PaddlePaddle authors. Apache License 2.0',
  ],
  ['ONNX Runtime', 'Microsoft. MIT License'],
  [
    'Exchange rates',
    'Frankfurter, with data of the European Central Bank and other central banks',
  ],
  ['Currency, number and word data', 'Unicode CLDR. Unicode License v3'],
  ['CC-CEDICT', 'MDBG and contributors. CC BY-SA 4.0'],
  ['OpenCC', 'Carbo Kuo and contributors. Apache License 2.0'],
  ['Menu glossary', 'Model-written for this app'],
  ['Poppins', 'The Poppins Project Authors. SIL Open Font License 1.1'],
  ['Material Design Icons', 'Pictogrammers. Apache License 2.0'],
];
