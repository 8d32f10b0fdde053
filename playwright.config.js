const {defineConfig} = require('@playwright/test');

const port = Number(process.env.E2E_PORT ?? 4183);
const build = `--outDir ../.cache/e2e-${port}`;

module.exports = defineConfig({
  testDir: 'e2e',
  projects: [
    {name: 'tests', testMatch: '*.spec.js'},
    {name: 'timings', testMatch: '*.bench.js'},
  ],
  globalSetup: './e2e/support/installBrowser.js',
  outputDir: `test-results/${port}`,
  timeout: 90000,
  expect: {timeout: 20000},
  // Recognition uses every core it can get.
  workers: 1,
  // The fake camera plays in real time, so a stalled machine can miss a clip's moment.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {baseURL: `http://localhost:${port}/`, actionTimeout: 20000},
  // The server has its own port and folder, so the demo may run beside it.
  webServer: {
    command: `npm run -s build:web -- ${build} && npx vite preview ${build} --port ${port} --strictPort --bypass-lock`,
    port,
    timeout: 600000,
    reuseExistingServer: Boolean(process.env.E2E_PORT),
  },
});
