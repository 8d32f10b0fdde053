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

/** Favorites from texts like 'USD-JPY', which are also their ids. */
export const pairRecords = (...ids) =>
  ids.map((id, order) => {
    const [from, to] = id.split('-');
    const createdAt = new Date(Date.UTC(2026, 0, 1, 0, order)).toISOString();
    return {id, from, to, order, createdAt};
  });

export const alertRecord = changes => ({
  id: 'a1',
  pairId: 'USD-JPY',
  direction: 'above',
  target: 150,
  state: 'active',
  lastTriggeredAt: null,
  ...changes,
});

/** Spread into `records` for a subscriber, whose subscription runs out at `endsAt` if given. */
export const premiumRecords = (endsAt = null) => {
  const now = new Date().toISOString();
  return {
    billing: {startedAt: now, months: 12, endsAt},
    entitlement: {premium: true, expiresAt: endsAt, checkedAt: now},
  };
};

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
