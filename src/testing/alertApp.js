import {SAMPLE_RATES} from 'engine/money/sampleRates';
import {createLocalRates} from 'services/rates/local';
import {alertRecord, pairRecords, ratesRecord} from './records';
import {settle} from './startApp';

/** A snapshot in which USD → JPY is `rate`. */
export const yenAt = (rate, date = SAMPLE_RATES.date) => ({
  date,
  rates: {...SAMPLE_RATES.rates, USD: 1, JPY: rate},
});

/** Options for `startApp`: "USD → JPY above 150" at a stored rate of 148, with 151 to come. */
export const alertOptions = ({records, ...overrides} = {}) => ({
  records: {
    rates: ratesRecord(yenAt(148)),
    pairs: pairRecords('USD-JPY'),
    alerts: [alertRecord()],
    ...records,
  },
  rates: createLocalRates({snapshot: yenAt(151)}),
  ...overrides,
});

/** Makes each call of a service's method wait. Gives the list of functions that let them go. */
export const hold = (service, method) => {
  const waiting = [];
  const original = service[method];
  service[method] = (...args) => {
    const answer = original(...args);
    return new Promise(resolve => waiting.push(() => resolve(answer)));
  };
  return waiting;
};

export const send = async ({store}, ...actions) => {
  actions.forEach(store.dispatch);
  await settle();
};

export const storedRecord = ({services}, key) =>
  JSON.parse(services.storage.records.entries.get(key) ?? 'null');

export const shownIds = ({services}) =>
  services.notifier.shown.map(notice => notice.id);

export const comeBack = async ({services}) => {
  services.device.setForeground(false);
  services.device.setForeground(true);
  await settle();
};
