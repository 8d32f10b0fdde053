import {button} from './test.js';

/** A record as the app has stored it, or null. */
export const stored = (page, key) =>
  page.evaluate(
    name =>
      new Promise(resolve => {
        indexedDB.open('price-scanner').onsuccess = ({target}) => {
          const read = target.result
            .transaction('entries')
            .objectStore('entries')
            .get(name);
          read.onsuccess = () => resolve(JSON.parse(read.result ?? 'null'));
        };
      }),
    key,
  );

export const pairCards = page => page.getByTestId(/^pair-[A-Z]{3}-/);

export const addPair = async (page, from, to) => {
  await button(page, 'Add pair').click();
  for (const [side, code] of [
    [/^From/, from],
    [/^To /, to],
  ]) {
    await button(page, side).click();
    await page.getByLabel(/^Search/).fill(code);
    await page
      .getByRole('dialog')
      .getByRole('button', {name: `(${code})`})
      .click();
  }
  await button(page, 'Add to watchlist').click();
};
