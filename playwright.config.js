const { availableParallelism } = require('node:os');

const { defineConfig } = require('@playwright/test');

const { LEAN_BROWSER, findChromium } = require('./scripts/chromium');

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 4173}`;

module.exports = defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  fullyParallel: true,
  workers: Math.max(2, availableParallelism() - 1),
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only at its second try is listed as flaky.
  retries: 1,
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 15_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    permissions: ['microphone', 'camera'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [LEAN_BROWSER, '--use-fake-device-for-media-stream', '--enable-unsafe-swiftshader'],
    },
  },
  webServer: { command: 'node scripts/serve.js', url: baseURL },
});
