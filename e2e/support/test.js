import {test as base, expect} from '@playwright/test';
import {storedRecords} from '../../src/testing/records.js';
import {launchBrowser} from './browser.js';

const RATE_SERVICE = 'https://api.frankfurter.dev';

const PHONE = {
  viewport: {width: 390, height: 844},
  deviceScaleFactor: 2,
  locale: 'en-IE',
  timezoneId: 'Europe/Dublin',
};

/** Writes texts into one of AsyncStorage's databases, before the app opens it. */
export const seedDatabase = (page, name, texts) =>
  page.evaluate(
    ([database, entries]) =>
      new Promise((resolve, reject) => {
        const request = indexedDB.open(database, 1);
        request.onupgradeneeded = () =>
          request.result.createObjectStore('entries');
        request.onerror = reject;
        request.onsuccess = () => {
          const transaction = request.result.transaction(
            'entries',
            'readwrite',
          );
          for (const [key, text] of Object.entries(entries)) {
            transaction.objectStore('entries').put(text, key);
          }
          transaction.oncomplete = () => resolve();
        };
      }),
    [name, texts],
  );

export const test = base.extend({
  /**
   * Opens the app in a phone-sized browser and returns its page.
   *   records    stored first, over an onboarded user's; 'fresh' for a new install
   *   camera     see launchBrowser
   *   ratesUrl   a loopback server that answers for the rate service; absent means offline
   *   before     runs on a blank page of the app's origin
   * Anything else is an option of the browser context.
   */
  openApp: async ({baseURL}, provide) => {
    const browsers = [];
    const errors = [];
    await provide(
      async ({records, camera, ratesUrl, before, ...options} = {}) => {
        const browser = await launchBrowser(camera);
        browsers.push(browser);
        const context = await browser.newContext({
          ...PHONE,
          baseURL,
          ...options,
        });
        await context.route(`${RATE_SERVICE}/**`, async route => {
          if (!ratesUrl) {
            return route.abort('internetdisconnected');
          }
          const url = route.request().url().replace(RATE_SERVICE, ratesUrl);
          return route.fetch({url}).then(
            response => route.fulfill({response}),
            () => route.abort(),
          );
        });
        await context.route('**/blank', route =>
          route.fulfill({contentType: 'text/html', body: ''}),
        );
        const page = await context.newPage();
        page.on('pageerror', error => errors.push(error.stack));
        await page.goto('blank');
        if (records !== 'fresh') {
          await seedDatabase(page, 'price-scanner', storedRecords(records));
        }
        await before?.(page);
        await page.goto('./');
        return page;
      },
    );
    for (const browser of browsers) {
      await Promise.all(
        browser
          .contexts()
          .map(context => context.unrouteAll({behavior: 'ignoreErrors'})),
      );
      await browser.close();
    }
    expect(errors).toEqual([]);
  },
});

export const openTab = (page, name) => page.getByRole('tab', {name}).click();

export const button = (page, name) => page.getByRole('button', {name});

export const shutter = page => button(page, 'Freeze and list the prices');

export const importPhoto = async (page, file) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Scan a photo').click();
  await (await chooser).setFiles(file);
};

export {expect};
