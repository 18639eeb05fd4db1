const {execFileSync} = require('node:child_process');
const {defineConfig} = require('@playwright/test');

const PORT = 8181;
// PREVIEW_URL names a preview that is already running, such as `npm run dev`.
const {PREVIEW_URL, CHROMIUM_PATH} = process.env;

module.exports = defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  reporter: 'list',
  timeout: 180000,
  expect: {timeout: 15000},
  use: {
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${PORT}`,
    actionTimeout: 20000,
    viewport: {width: 390, height: 844},
    hasTouch: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    launchOptions: {executablePath: CHROMIUM_PATH ?? execFileSync('which', ['chromium'], {encoding: 'utf8'}).trim()},
  },
  projects: [
    {name: 'flows', testDir: 'e2e/flows'},
    {name: 'screenshots', testDir: 'e2e/screenshots', use: {deviceScaleFactor: 2}},
    {name: 'bench', testDir: 'bench/preview', testMatch: '*.bench.js', workers: 1, timeout: 600000},
  ],
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `webpack serve --config web/webpack.config.js --mode production --port ${PORT} --no-client --no-hot`,
        url: `http://127.0.0.1:${PORT}`,
        timeout: 300000,
      },
});
