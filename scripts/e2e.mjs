// Usage: npm run test:e2e [-- NAME] [PLAYWRIGHT OPTIONS]
// NAME matches a test's file or title, where Playwright's own filter matches only files.
import {spawnSync} from 'node:child_process';
import {createRequire} from 'node:module';

const args = process.argv.slice(2);
const filter = args[0] && !args[0].startsWith('-') ? ['--grep'] : [];
const playwright = createRequire(import.meta.url).resolve(
  '@playwright/test/cli',
);

process.exitCode =
  spawnSync(
    process.execPath,
    [playwright, 'test', '--project=tests', ...filter, ...args],
    {stdio: 'inherit'},
  ).status ?? 1;
