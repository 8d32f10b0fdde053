// A new user's whole way through the app, three times, with every screen inspected.
import {inspect} from './support/inspect.js';
import {startRateServer} from './support/rateServer.js';
import {sceneClip} from './support/scenes.js';
import {button, expect, openTab, shutter, test} from './support/test.js';
import {addPair, stored} from './support/watchlist.js';

const TRIPS = {
  'Tokyo, premium, 430 wide': {
    scene: 'menu',
    from: 'JPY',
    chip: /€4\.59/,
    premium: true,
    viewport: {width: 430, height: 932},
  },
  'Bangkok, free, offline, dark, 320 wide': {
    scene: 'tag',
    from: 'THB',
    chip: /€10\.00/,
    offline: true,
    colorScheme: 'dark',
    viewport: {width: 320, height: 568},
  },
  'Zurich, free, large text, 320 wide': {
    scene: 'receipt',
    from: 'CHF',
    chip: /€30\.98/,
    textSize: '150%',
    viewport: {width: 320, height: 640},
  },
};

// The only requests to the rate service: they name a day, and never a currency.
const RATE_REQUEST =
  /^https:\/\/api\.frankfurter\.dev\/(v1\/latest|v1\/[\d-]{10}\.\.|v2\/rates\?from=[\d-]{10})$/;

const back = page => button(page, /^Back$/).click();

const onboard = async (page, from) => {
  await inspect(page, '01-onboarding');
  await button(page, /Currency where you travel/).click();
  await inspect(page, '02-currencies');
  await button(page, `(${from})`).click();
  await button(page, 'Start scanning').click();
  await expect.poll(() => stored(page, 'lastRefresh')).not.toBeNull();
};

const scan = async (page, chip) => {
  await expect(
    page.getByTestId('price-chip').filter({hasText: chip}),
  ).toBeVisible();
  await inspect(page, '03-scanner');
  await shutter(page).click();
  await expect(button(page, 'Save to History')).toBeEnabled();
  await inspect(page, '04-result');
  await page.getByTestId('scan-item').filter({hasText: chip}).click();
  await inspect(page, '05-correct');
  await button(page, 'Close').click();
  await button(page, 'Save to History').click();
  await expect(button(page, 'Saved to History')).toBeVisible();
  await back(page);
  await openTab(page, 'History');
  await inspect(page, '06-history');
  await page.getByTestId('saved-scan').click();
  await inspect(page, '07-saved-scan');
  await back(page);
};

const watch = async (page, from) => {
  await openTab(page, 'Watchlist');
  await inspect(page, '08-watchlist-empty');
  await addPair(page, 'EUR', from);
  await inspect(page, '09-watchlist');
  await button(page, /^Set alert for/).click();
  await button(page, '2% above the current rate').click();
  await inspect(page, '10-alert-editor');
  await button(page, 'Save alert').click();
  await page.getByRole('radio', {name: /^Alerts/}).click();
  await inspect(page, '11-alerts');
};

const convert = async (page, from) => {
  await openTab(page, 'Converter');
  await page.getByLabel(/^Amount in/).fill('1 234 567,5');
  await inspect(page, '12-converter');
  await button(page, /show date and source/).click();
  await inspect(page, '13-rates');
  await button(page, 'Close').click();
  await button(page, /change currencies/).click();
  await inspect(page, '14-pair-picker');
  await button(page, `EUR → ${from}`).click();
  await expect(page.getByLabel('Amount in Euro')).toBeVisible();
};

const browseSettings = async page => {
  await openTab(page, 'Settings');
  await inspect(page, '15-settings');
  for (const [row, name] of [
    [/Language packs/, '16-packs'],
    [/Premium/, '17-paywall'],
    [/Credits/, '18-credits'],
  ]) {
    await button(page, row).click();
    await inspect(page, name);
    await back(page);
  }
  await button(page, /Translation language/).click();
  await inspect(page, '19-languages');
};

for (const [
  title,
  {scene, from, chip, premium, offline, textSize, ...options},
] of Object.entries(TRIPS)) {
  test(title, async ({openApp, baseURL}) => {
    test.slow();
    const server = await startRateServer();
    const requests = [];
    const page = await openApp({
      records: 'fresh',
      camera: await sceneClip(scene),
      ratesUrl: server.url,
      before: blank =>
        blank.context().on('request', request => requests.push(request)),
      ...options,
    });
    await page.addStyleTag({
      content: `html {font-size: ${textSize ?? '100%'}}`,
    });
    await onboard(page, from);
    if (offline) {
      server.close();
    }
    if (premium) {
      await button(page, 'Download').click();
      await button(page, 'Open Settings').click();
      await button(page, /Premium/).click();
      await button(page, 'Subscribe').click();
      await expect(page.getByText(/Premium, renews/).first()).toBeAttached();
      await openTab(page, 'Scanner');
    }
    await scan(page, chip);
    await watch(page, from);
    await convert(page, from);
    await browseSettings(page);
    server.close();

    const foreign = requests.filter(request => {
      const url = request.url().replace(/^blob:/, '');
      // A model's address ends in its checksum; no other has a query.
      const own = url.startsWith(baseURL) && !/\?(?![0-9a-f]{12}$)/.test(url);
      return request.method() !== 'GET' || !(own || RATE_REQUEST.test(url));
    });
    expect(foreign.map(request => request.url())).toEqual([]);
    expect(server.requests).toHaveLength(3);
    expect(await page.context().cookies()).toEqual([]);
  });
}

test('acceptance 1: onboarding online stores a snapshot, and Settings shows its time', async ({
  openApp,
}) => {
  const server = await startRateServer();
  const page = await openApp({records: 'fresh', ratesUrl: server.url});
  await expect(button(page, /Home currency/)).toContainText('Euro (EUR)');
  await button(page, 'Start scanning').click();
  await inspect(page, 'no-camera');
  await openTab(page, 'Settings');
  await expect(button(page, /Refresh rates/)).toContainText(
    /Fetched today at \d\d:\d\d/,
  );
  await expect
    .poll(() => stored(page, 'rates'))
    .toMatchObject({base: 'EUR', date: server.date, rates: {THB: 38}});
  server.close();
});

test('a second tab waits for the first, so that neither overwrites the other', async ({
  openApp,
}) => {
  const page = await openApp();
  await expect(page.getByRole('tab', {name: 'Scanner'})).toBeVisible();
  const second = await page.context().newPage();
  await second.goto('./');
  await expect(second.getByText(/other tab/)).toBeVisible();
  await page.close();
  await expect(second.getByRole('tab', {name: 'Scanner'})).toBeVisible();
});
