// Every browser test fails on a console error, or on a request that leaves the app's origin.
const base = require('@playwright/test');

const { Collector } = require('./collector');

const test = base.test.extend({
  app: async ({ page, context, baseURL }, provide) => {
    const faults = [];
    page.on(
      'console',
      (message) =>
        message.type() === 'error' && faults.push(`${message.text()} ${message.location().url}`),
    );
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    context.on('request', (request) => {
      const url = request.url().replace(/^blob:/, '');
      if (!url.startsWith(baseURL) && !url.startsWith('data:')) faults.push(`Request to ${url}`);
    });
    await page.goto('/');
    await provide(new Collector(page));
    base.expect(faults).toEqual([]);
  },
});

module.exports = { test, expect: base.expect };
