import AxeBuilder from '@axe-core/playwright';
import {expect, test} from './test.js';

const FADE_MS = 400;

// Texts that reach past the side of the screen or are cut short by their own box.
const clippedTexts = () =>
  [...document.querySelectorAll('#root [dir=auto], [role=dialog] [dir=auto]')]
    .filter(
      text =>
        text.checkVisibility() &&
        !text.closest('[aria-hidden=true], [data-testid=translation-tag]'),
    )
    .filter(text => {
      const {left, right} = text.getBoundingClientRect();
      return (
        left < -1 ||
        right > innerWidth + 1 ||
        text.scrollWidth > text.clientWidth + 1
      );
    })
    .map(text => text.textContent);

/** Holds the screen to axe and to its own edges, and leaves a picture of it in test-results. */
export const inspect = async (page, name) => {
  await page.waitForTimeout(FADE_MS);
  await page.screenshot({path: test.info().outputPath(`${name}.png`)});
  const {violations} = await new AxeBuilder({page}).analyze();
  const serious = violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .map(({id, nodes}) => `${id}: ${nodes[0].html}`);
  expect.soft(serious, name).toEqual([]);
  expect.soft(await page.evaluate(clippedTexts), name).toEqual([]);
};
