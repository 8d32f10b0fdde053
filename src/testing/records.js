// Stored records for tests to start from. Browser tests import this too, so it uses no alias.
import {SAMPLE_RATES} from '../engine/money/sampleRates.js';

export const settingsRecord = ({
  from = 'THB',
  to = 'EUR',
  ...changes
} = {}) => ({
  homeCurrency: to,
  defaultSourceCurrency: from,
  activePair: {from, to},
  translationLang: 'en',
  translateOn: false,
  bgRefresh: true,
  onboarded: true,
  ...changes,
});

export const ratesRecord = ({
  hoursOld = 0,
  rates = SAMPLE_RATES.rates,
} = {}) => ({
  base: 'EUR',
  date: SAMPLE_RATES.date,
  fetchedAt: new Date(Date.now() - hoursOld * 3600000).toISOString(),
  rates,
});

/** As storage holds them: an onboarded user with fresh rates, unless a record is set to null. */
export const storedRecords = records =>
  Object.fromEntries(
    Object.entries({
      version: 1,
      settings: settingsRecord(),
      rates: ratesRecord(),
      ...records,
    })
      .filter(([, value]) => value !== null)
      .map(([key, value]) => [key, JSON.stringify(value)]),
  );
