import AxeBuilder from '@axe-core/playwright';
import {
  alertRecord,
  pairRecords,
  premiumRecords,
  ratesRecord,
} from '../src/testing/records.js';
import {startRateServer} from './support/rateServer.js';
import {button, expect, openTab, test as base} from './support/test.js';
import {addPair, pairCards, stored} from './support/watchlist.js';

const usdJpy = rate => ({USD: 1, JPY: rate});

// Keeps each real Notification where the test can read and click it.
const keepNotifications = () => {
  window.notices = [];
  window.Notification = class extends Notification {
    constructor(...args) {
      super(...args);
      window.notices.push(this);
    }
  };
};

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  server: async ({}, provide) => {
    const server = await startRateServer(usdJpy(148));
    await provide(server);
    server.close();
  },
  // The Watchlist, after a launch that has fetched the server's rates.
  openWatchlist: ({openApp, server}, provide) =>
    provide(async (records, {before, ...options} = {}) => {
      const page = await openApp({
        records: {rates: null, ...records},
        ratesUrl: server.url,
        permissions: ['notifications'],
        before: async blank => {
          await blank.addInitScript(keepNotifications);
          await before?.(blank);
        },
        ...options,
      });
      await openTab(page, 'Watchlist');
      return page;
    }),
});

const notices = page =>
  page.evaluate(() =>
    window.notices.map(({title, body, tag}) => ({title, body, tag})),
  );

const showAlerts = page => page.getByRole('radio', {name: /^Alerts/}).click();

test('acceptance 8: a fourth pair opens the Paywall, and is added after a purchase', async ({
  openWatchlist,
}) => {
  const page = await openWatchlist({
    pairs: pairRecords('USD-JPY', 'THB-EUR', 'GBP-EUR'),
  });
  await addPair(page, 'CHF', 'USD');
  await expect(
    page.getByText('The free plan holds 3 watchlist pairs.'),
  ).toBeVisible();

  await page.getByRole('radio', {name: 'Fail'}).click();
  await button(page, 'Subscribe').click();
  await expect(page.getByRole('alert')).toContainText('The purchase failed');
  expect(await stored(page, 'pairs')).toHaveLength(3);

  await button(page, 'Subscribe').click();
  await expect(page.getByTestId('pair-CHF-USD')).toBeVisible();
  await expect.poll(() => stored(page, 'pairs')).toHaveLength(4);
});

test('acceptance 9: a refresh that returns 151 fires "above 150" once', async ({
  openWatchlist,
  server,
}) => {
  const page = await openWatchlist({pairs: pairRecords('USD-JPY')});
  await expect(page.getByTestId('pair-USD-JPY')).toContainText(
    /148\.00.*since [A-Z]/,
  );
  await button(page, 'Set alert for USD to JPY').click();
  await page.getByLabel(/^Target rate/).fill('150');
  await expect(page.getByText('The rate has to rise 1.35%')).toBeVisible();
  await expect(page.getByTestId('target-line')).toBeAttached();
  await button(page, 'Save alert').click();
  await showAlerts(page);
  await expect(page.getByTestId('alert-active')).toContainText('Above 150');
  expect(await notices(page)).toEqual([]);

  server.rates.JPY = 151;
  await button(page, 'Check now').click();
  await expect(page.getByTestId('alert-triggered')).toContainText(
    'Reached 151.00 today',
  );
  await expect
    .poll(() => notices(page))
    .toMatchObject([
      {
        title: 'USD → JPY reached your target',
        body: expect.stringMatching(/1 USD = 151\.00 JPY.*150 or above/),
      },
    ]);
  await expect
    .poll(() => stored(page, 'alerts'))
    .toMatchObject([{state: 'triggered', noticePending: false}]);

  await page.reload();
  await openTab(page, 'Watchlist');
  await showAlerts(page);
  const {at} = await stored(page, 'lastRefresh');
  await button(page, 'Check now').click();
  await expect
    .poll(async () => (await stored(page, 'lastRefresh')).at)
    .not.toBe(at);
  await expect(page.getByTestId('alert-triggered')).toBeVisible();
  expect(await notices(page)).toEqual([]);
});

test('acceptance 10: a duplicate pair gets an inline error and is not saved', async ({
  openWatchlist,
}) => {
  const page = await openWatchlist({pairs: pairRecords('USD-EUR')});
  await addPair(page, 'USD', 'EUR');
  await expect(page.getByRole('alert')).toContainText(
    'USD → EUR is already in your watchlist.',
  );
  await button(page, 'Back').click();
  await expect(pairCards(page)).toHaveCount(1);
  expect(await stored(page, 'pairs')).toHaveLength(1);
});

test('acceptance 11: deleting a pair removes its alert too', async ({
  openWatchlist,
}) => {
  const page = await openWatchlist({
    pairs: pairRecords('USD-JPY'),
    alerts: [alertRecord()],
  });
  await button(page, 'Chart and options for USD to JPY').click();
  await button(page, 'Delete pair').click();
  await expect(
    page.getByText('Its 1 alert will be deleted with it.'),
  ).toBeVisible();
  await button(page, /^Delete$/).click();
  await expect(page.getByText('No favorite pairs yet')).toBeVisible();
  await showAlerts(page);
  await expect(page.getByText('No alerts yet')).toBeVisible();
  await expect.poll(() => stored(page, 'pairs')).toEqual([]);
  expect(await stored(page, 'alerts')).toEqual([]);
});

test('an open tab checks by itself, and a click on the notification opens the alert', async ({
  openWatchlist,
  server,
}) => {
  const page = await openWatchlist(
    {pairs: pairRecords('USD-JPY'), alerts: [alertRecord()]},
    {before: blank => blank.clock.install()},
  );
  await expect
    .poll(() => stored(page, 'lastRefresh'))
    .toMatchObject({outcome: 'complete'});
  server.rates.JPY = 150;
  await page.clock.fastForward('04:01:00');
  await expect(
    page.getByRole('tab', {name: 'Watchlist, 1 triggered alert'}),
  ).toBeVisible();
  await expect.poll(() => notices(page)).toHaveLength(1);

  await page.evaluate(() =>
    window.notices[0].dispatchEvent(new Event('click')),
  );
  await expect(page.getByTestId('alert-triggered')).toContainText(
    'Reached 150.00',
  );
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', {name: /^Watchlist$/})).toBeVisible();
});

test('dragging a pair reorders the list for good', async ({openWatchlist}) => {
  const page = await openWatchlist({
    pairs: pairRecords('USD-JPY', 'THB-EUR', 'GBP-EUR'),
  });
  await expect.poll(() => stored(page, 'lastRefresh')).not.toBeNull();
  const handles = page.getByTestId('drag-handle');
  // A mere tap must not leave the list stuck in a drag.
  await handles.nth(1).click();
  await page.waitForTimeout(500);
  const [first, last] = [
    await handles.first().boundingBox(),
    await handles.last().boundingBox(),
  ];
  await page.mouse.move(first.x + 20, first.y + 20);
  await page.mouse.down();
  await page.waitForTimeout(300);
  await page.mouse.move(first.x + 20, last.y + 30, {steps: 30});
  await page.mouse.up();
  const order = [/THB → EUR/, /GBP → EUR/, /USD → JPY/];
  await expect(pairCards(page)).toHaveText(order);
  await expect
    .poll(() => stored(page, 'pairs'))
    .toMatchObject([{order: 2}, {order: 0}, {order: 1}]);
});

test('a failed check says why, and keeps the rates and the alert', async ({
  openWatchlist,
  server,
}) => {
  server.rates.JPY = 151;
  server.faults.latest = response =>
    response.writeHead(502).end('<h1>Bad gateway</h1>');
  const page = await openWatchlist({
    rates: ratesRecord({hoursOld: 30, rates: usdJpy(148)}),
    pairs: pairRecords('USD-JPY'),
    alerts: [alertRecord()],
  });
  await expect(page.getByTestId('pair-USD-JPY')).toContainText('148.00');
  await showAlerts(page);
  await expect(
    page.getByText('The rate service turned the request down.').last(),
  ).toBeVisible();
  await expect(page.getByTestId('alert-active')).toBeVisible();
  expect(await notices(page)).toEqual([]);
});

for (const colorScheme of ['light', 'dark']) {
  test(`the alert screens pass axe in ${colorScheme}`, async ({
    openWatchlist,
  }) => {
    const page = await openWatchlist(
      {
        ...premiumRecords(),
        pairs: pairRecords('USD-JPY', 'VND-EUR'),
        alerts: [
          alertRecord(),
          alertRecord({id: 'a2', target: 140}),
          alertRecord({id: 'a3', target: 160, state: 'paused'}),
        ],
      },
      {colorScheme, permissions: []},
    );
    const expectNoViolations = async () => {
      const {violations} = await new AxeBuilder({page})
        .withTags(['wcag2a', 'wcag2aa'])
        .analyze();
      expect(
        violations.map(({id, nodes}) => `${id}: ${nodes[0].html}`),
      ).toEqual([]);
    };
    await expect(page.getByText('1 triggered')).toBeVisible();
    await expectNoViolations();
    await showAlerts(page);
    await expectNoViolations();
    await button(page, /^Edit: .*Above 150/).click();
    await expectNoViolations();
  });
}
