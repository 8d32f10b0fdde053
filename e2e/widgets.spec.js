// A browser has no widgets. This checks what they would be given; Jest checks the Android
// widget's tree and the link, and only a phone can show them drawn.
import {runnerImport} from 'vite';
import alias from '../aliases.js';
import {ratesRecord} from '../src/testing/records.js';
import {expect, openTab, test} from './support/test.js';
import {addPair, pairCards, stored} from './support/watchlist.js';

const importFromApp = async name =>
  (await runnerImport(name, {resolve: {alias}})).module;

test('acceptance 12: the widget snapshot of two saved pairs has the rates that the Watchlist shows', async ({
  openApp,
}) => {
  const rates = ratesRecord({rates: {USD: 1.25, JPY: 187.5, THB: 38}});
  const page = await openApp({
    records: {rates: {...rates, date: '2026-03-02'}},
  });
  await openTab(page, 'Watchlist');
  await addPair(page, 'USD', 'JPY');
  await addPair(page, 'EUR', 'THB');
  await expect.poll(() => stored(page, 'pairs')).toHaveLength(2);

  const {widgetSnapshot} = await importFromApp('services/widgets/snapshot');
  const {selectQuotes} = await importFromApp('store/widgets/selectors');
  const {home} = widgetSnapshot(
    selectQuotes({
      watchlist: await stored(page, 'pairs'),
      rates: {snapshot: {stamps: {}, ...(await stored(page, 'rates'))}},
      premium: {entitlement: null},
    }),
  );
  expect(home).toMatchObject({
    rows: [
      {pair: 'USD → JPY', rate: '150.00'},
      {pair: 'EUR → THB', rate: '38.000'},
    ],
    note: 'Rates of 2 Mar 2026',
  });
  for (const [index, {pair, rate}] of home.rows.entries()) {
    await expect(pairCards(page).nth(index)).toContainText(pair);
    await expect(pairCards(page).nth(index)).toContainText(rate);
  }
});
