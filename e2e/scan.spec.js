import {ratesRecord, settingsRecord} from '../src/testing/records.js';
import {sceneClip, scenePhoto, tagClip} from './support/scenes.js';
import {
  button,
  expect,
  importPhoto,
  openTab,
  shutter,
  test,
} from './support/test.js';

const chips = page => page.getByTestId('price-chip').filter({visible: true});
const items = page => page.getByTestId('scan-item');

test('acceptance 2: a tag reading ฿380 shows €10.00', async ({openApp}) => {
  const page = await openApp({camera: await tagClip('฿380')});
  await expect(chips(page)).toHaveText(['฿380 → €10.00']);
});

test('acceptance 3: "1.234,50 €" is read as 1234.50', async ({openApp}) => {
  const page = await openApp({
    camera: await tagClip('1.234,50 €'),
    records: {settings: settingsRecord({from: 'EUR', to: 'USD'})},
  });
  await expect(chips(page)).toHaveText(['€1,234.50 → $1,444.37']);
});

test('acceptance 4: a Japanese menu is translated until the toggle is tapped', async ({
  openApp,
}) => {
  const page = await openApp({
    camera: await sceneClip('menu'),
    records: {settings: settingsRecord({from: 'JPY', translateOn: true})},
  });
  await button(page, 'Download').click();
  const translations = page.getByTestId('translation-tag');
  await expect(translations.filter({hasText: /ramen/i})).toBeVisible();
  await expect(translations.filter({hasText: /beer/i})).toBeVisible();

  await shutter(page).click();
  await expect(button(page, 'Save to History')).toBeEnabled();
  await expect(page.getByText(/chicken/i).last()).toBeAttached();
  await expect(page.getByText('焼き鳥')).toBeAttached();
  await page.getByRole('switch', {name: 'Translate'}).last().click();
  await expect(page.getByText(/chicken|ramen|beer/i)).toHaveCount(0);
  await expect(items(page)).toHaveCount(7);
});

test('acceptance 5: offline, rates of two days ago convert under an amber badge', async ({
  openApp,
}) => {
  const page = await openApp({
    camera: await tagClip('฿380'),
    records: {rates: ratesRecord({hoursOld: 48})},
  });
  await expect(chips(page)).toHaveText(['฿380 → €10.00']);
  await expect(page.getByText('Rates 2 days old').locator('..')).toHaveCSS(
    'background-color',
    'rgb(255, 233, 184)',
  );
});

test('acceptance 6: with no rates, prices are found but not converted', async ({
  openApp,
}) => {
  const page = await openApp({camera: await tagClip('฿380'), records: 'fresh'});
  await button(page, /Currency where you travel/).click();
  await button(page, /Thai Baht/).click();
  await button(page, 'Start scanning').click();
  await expect(chips(page)).toHaveText(['฿380']);
  await expect(page.getByText('Connect once to download rates')).toBeVisible();
});

test('acceptance 7: the eleventh scan of a day opens the Paywall and saves nothing', async ({
  openApp,
}) => {
  const day = new Date().toLocaleDateString('sv', {timeZone: 'Europe/Dublin'});
  const page = await openApp({
    camera: await tagClip('฿380'),
    records: {usage: [{day, scansUsed: 10}]},
  });
  await expect(page.getByText('0 scans left')).toBeVisible();
  await shutter(page).click();
  await expect(page.getByText(/used today’s free scans/)).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'History');
  await expect(page.getByText('No saved scans')).toBeVisible();

  await openTab(page, 'Scanner');
  await shutter(page).click();
  await button(page, 'Subscribe').click();
  await expect(items(page)).toContainText(['€10.00']);
});

test('a corrected receipt is saved, and opens again after a restart', async ({
  openApp,
}) => {
  const page = await openApp({
    records: {settings: settingsRecord({from: 'CHF'})},
  });
  await expect(page.getByText('No camera found')).toBeVisible();
  await importPhoto(page, await scenePhoto('receipt'));
  await button(page, /^CHF.28\.50 is/).click();
  await page.getByLabel('Amount').fill('9,20');
  await button(page, 'Done').click();
  await button(page, 'Save to History').click();
  await expect(button(page, 'Saved to History')).toBeVisible();

  await page.reload();
  await openTab(page, 'History');
  await page.getByTestId('saved-scan').click();
  await expect(items(page)).toContainText([
    '€10.00',
    '€9.78',
    '€6.30',
    '€8.15',
    '€55.22',
  ]);
  await expect(
    page.getByRole('img', {name: 'The scanned picture'}),
  ).toHaveAttribute('src', /^data:image\/jpeg/);
});

test('a denied camera is explained', async ({openApp}) => {
  const page = await openApp({camera: 'denied'});
  await expect(page.getByText('The camera is turned off')).toBeVisible();
});

test('without models the Scanner says so and shows no price', async ({
  openApp,
}) => {
  const page = await openApp({
    camera: await tagClip('฿380'),
    before: blank =>
      blank
        .context()
        .route('**/models/*', route => route.fulfill({status: 404})),
  });
  await expect(page.getByText(/models are missing/)).toBeVisible();
  await expect(button(page, 'Type an amount instead')).toBeVisible();
  await expect(chips(page)).toHaveCount(0);
});
