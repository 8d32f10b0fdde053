import {execSync} from 'node:child_process';
import {executablePath} from './browser.js';

/** Fetches Playwright's Chromium on a machine that has none. It does nothing the second time. */
export default () => {
  if (!executablePath) {
    execSync('npx playwright install chromium', {stdio: 'inherit'});
  }
};
