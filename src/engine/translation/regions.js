// What a currency or a script says about a page's language.

const BY_LANGUAGE = {
  ja: 'JPY',
  zh: 'CNY TWD HKD MOP SGD',
  vi: 'VND',
  id: 'IDR MYR BND',
  tr: 'TRY',
  ru: 'RUB BYN KZT KGS',
  es: 'EUR MXN ARS BOB CLP COP CRC CUP DOP GTQ HNL NIO PAB PEN PYG UYU VES',
  fr: 'EUR CHF CAD MAD TND DZD XAF XOF XPF',
  it: 'EUR CHF',
  de: 'EUR CHF',
  pt: 'EUR BRL AOA CVE MZN',
  en: 'USD GBP AUD NZD CAD SGD INR ZAR PHP HKD MYR',
  ko: 'KRW',
  th: 'THB',
  sv: 'SEK',
  no: 'NOK',
  da: 'DKK',
  is: 'ISK',
  pl: 'PLN',
  cs: 'CZK',
  hu: 'HUF',
  ro: 'RON MDL',
  hr: 'BAM RSD',
  uk: 'UAH',
  bg: 'BGN',
  sr: 'RSD',
  mk: 'MKD',
  mn: 'MNT',
};

export const isSpokenWith = (language, currency) =>
  BY_LANGUAGE[language]?.split(' ').includes(currency) ?? false;

/** Scripts that no pack reads, by their commonest language. */
export const OTHER_SCRIPTS = {
  el: /[\u0370-\u03ff]{3,}/g,
  hy: /[\u0531-\u0587]{3,}/g,
  he: /[\u05d0-\u05ea]{3,}/g,
  ar: /[\u0621-\u064a]{3,}/g,
  hi: /[\u0900-\u0963]{3,}/g,
  bn: /[\u0980-\u09e3]{3,}/g,
  ta: /[\u0b82-\u0bcd]{3,}/g,
  si: /[\u0d82-\u0ddf]{3,}/g,
  lo: /[\u0e81-\u0ecd]{3,}/g,
  my: /[\u1000-\u103f]{3,}/g,
  ka: /[\u10a0-\u10ff\u1c90-\u1cbf]{3,}/g,
  am: /[\u1200-\u135a]{3,}/g,
  km: /[\u1780-\u17d3]{3,}/g,
};
