import {ageOf, HOUR, isDue, isStale} from '../age.js';
import {
  lastChange,
  NO_HISTORY,
  pairSeries,
  seriesStart,
  withDays,
} from '../history.js';
import {readLatest, readRows, readSeries} from '../replies.js';
import {pairStamp, withLatest, withOthers} from '../snapshot.js';

const [THU, FRI, SAT, MON] = [
  '2026-04-09',
  '2026-04-10',
  '2026-04-11',
  '2026-04-13',
];
const at = day => Date.parse(`${day}T18:00:00Z`);
const latest = (snapshot, date, rates, now = at(date)) =>
  withLatest(snapshot, {date, rates, source: 'ecb'}, now);

describe('replies', () => {
  const good = {amount: 1, base: 'EUR', date: FRI, rates: {USD: 1.17}};

  test.each([
    {base: 'USD'},
    {amount: 100},
    {date: '2026-02-30'},
    {date: 20260410},
    {rates: {}},
    {rates: [1.17]},
    {rates: {USD: 0}},
  ])('a latest reply with %j is unusable', change => {
    expect(readLatest({...good, ...change})).toBeNull();
  });

  test('only positive rates of current money are kept', () => {
    const rates = {
      USD: 1.17,
      JPY: '185',
      GBP: -1,
      CHF: null,
      XAU: 0.0003,
      BTC: 1e-5,
      EUR: 2,
    };
    expect(readLatest({...good, rates, extra: true})).toEqual({
      date: FRI,
      rates: {USD: 1.17},
    });
    expect(readSeries({base: 'EUR', rates: {[FRI]: rates}})).toEqual({
      [FRI]: {USD: 1.17},
    });
  });

  test('rows are grouped by their own dates', () => {
    const row = (date, quote, rate, base = 'EUR') => ({
      date,
      base,
      quote,
      rate,
    });
    expect(
      readRows([
        row(SAT, 'VND', 30900),
        row(THU, 'TWD', 37),
        null,
        row('soon', 'AED', 4.3),
        row(SAT, 'XAG', 0.02),
        row(SAT, 'MAD', 9, 'USD'),
      ]),
    ).toEqual({[SAT]: {VND: 30900}, [THU]: {TWD: 37}});
  });
});

describe('snapshot', () => {
  const friday = latest(null, FRI, {USD: 1.17, JPY: 185});

  test('the same day replaces the rates, and an older day does not', () => {
    expect(latest(friday, FRI, {USD: 1.18}, at(SAT)).rates.USD).toBe(1.18);
    expect(latest(friday, THU, {USD: 1.18}, at(SAT))).toBeNull();
  });

  test('a wrong date far ahead does not block later replies, whatever the clock says', () => {
    const poisoned = latest(friday, '2062-04-10', {USD: 9}, at(FRI));
    expect(latest(poisoned, MON, {USD: 1.18}).date).toBe(MON);
    const clockInThePast = at('2001-01-01');
    expect(latest(friday, MON, {USD: 1.18}, clockInThePast).date).toBe(MON);
    expect(latest(friday, THU, {USD: 1.18}, clockInThePast)).toBeNull();
  });

  test('a currency missing from a reply keeps its rate and its own age', () => {
    const monday = latest(friday, MON, {USD: 1.18});
    expect(monday.rates.JPY).toBe(185);
    expect(pairStamp(monday, {from: 'USD', to: 'JPY'})).toMatchObject({
      date: FRI,
      fetchedAt: friday.fetchedAt,
    });
    expect(pairStamp(monday, {from: 'USD', to: 'EUR'}).date).toBe(MON);
    expect(pairStamp(monday, {from: 'USD', to: 'VND'})).toBeNull();
  });

  test('v2 adds only what v1 lacks, by its newest believable row', () => {
    const {snapshot, codes} = withOthers(
      friday,
      {
        [SAT]: {USD: 2, VND: 30900},
        [THU]: {VND: 30800, TWD: 37},
        '2026-03-01': {ARS: 1500},
        '2027-01-01': {VND: 1},
      },
      at(SAT),
    );
    expect(codes.sort()).toEqual(['TWD', 'VND']);
    expect(snapshot.rates).toEqual({USD: 1.17, JPY: 185, VND: 30900, TWD: 37});
    expect(pairStamp(snapshot, {from: 'EUR', to: 'VND'}).parts).toMatchObject([
      {date: SAT, source: 'blend'},
    ]);
    expect(withOthers(snapshot, {[FRI]: {VND: 5}}, at(MON))).toEqual({
      snapshot,
      codes: [],
    });
  });

  test('v2 takes over a currency only after v1 has dropped it for two weeks', () => {
    const takenOn = day =>
      withOthers(latest(friday, day, {USD: 1}), {[day]: {JPY: 190}}, at(day))
        .codes;
    expect(takenOn(MON)).toEqual([]);
    expect(takenOn('2026-04-27')).toEqual(['JPY']);
  });
});

describe('history', () => {
  const add = (history, days, series, date = MON) =>
    withDays(history, {days, codes: ['USD', 'VND'], series}, date, at(date));

  test('asks for everything first, then overlaps, and keeps 90 days', () => {
    expect(seriesStart(NO_HISTORY, 'history', MON)).toBe('2026-01-13');
    expect(seriesStart(NO_HISTORY, 'others', MON)).toBe('2026-03-14');
    const history = add(
      NO_HISTORY,
      {'2026-01-12': {USD: 1}, [FRI]: {USD: 1, JPY: 2}},
      'history',
    );
    expect(history.days).toEqual({[FRI]: {USD: 1}});
    expect(seriesStart(history, 'history', MON)).toBe('2026-04-05');
    expect(seriesStart(history, 'history', '2027-04-13')).toBe('2027-01-13');
  });

  test('a lone latest day leaves no gap behind it', () => {
    const history = add(NO_HISTORY, {[MON]: {USD: 1}});
    expect(seriesStart(history, 'history', MON)).toBe('2026-01-13');
  });

  test('a pair carries each currency forward by date', () => {
    const days = {
      [THU]: {USD: 1},
      [FRI]: {USD: 2, VND: 30000},
      [SAT]: {VND: 31000},
      [MON]: {USD: 1},
    };
    const history = add(NO_HISTORY, days);
    const {snapshot} = withOthers(latest(null, MON, {USD: 1}), days, at(MON));
    expect(pairSeries(history, snapshot, {from: 'USD', to: 'VND'})).toEqual([
      {date: FRI, rate: 15000},
      {date: SAT, rate: 15500},
      {date: MON, rate: 31000},
    ]);
    const euro = pairSeries(history, snapshot, {from: 'EUR', to: 'USD'});
    expect(lastChange(euro)).toEqual({percent: -50, since: FRI});
    expect(lastChange(euro.slice(-1))).toBeNull();
  });
});

test.each([
  [HOUR, false, false],
  [HOUR + 1, true, false],
  [24 * HOUR + 1, true, true],
  [-60000, false, false],
  [-2 * HOUR, true, true],
])('rates fetched %i ms ago: due %s, stale %s', (age, due, stale) => {
  const snapshot = latest(null, FRI, {USD: 1});
  expect(isDue(snapshot, at(FRI) + age)).toBe(due);
  expect(isStale(ageOf(snapshot.fetchedAt, at(FRI) + age))).toBe(stale);
});
