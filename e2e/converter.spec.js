import {button, expect, openTab, test} from './support/test.js';

test('a searched currency becomes the pair, and survives a restart', async ({
  openApp,
}) => {
  const page = await openApp();
  await openTab(page, 'Converter');
  await button(page, /change currencies/).click();
  await page.getByLabel(/^Search/).fill('japan');
  await button(page, /Japanese Yen/).click();
  await page.getByLabel('Amount in Japanese Yen').fill('1850');
  await expect(page.getByTestId('converted')).toHaveText('€10.00');
  await page.reload();
  await expect(button(page, /JPY to EUR/)).toBeVisible();
});
