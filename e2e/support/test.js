// Every browser test fails on a console error, or on a request that leaves the app's origin.
const base = require('@playwright/test');

const { Collector } = require('./collector');

// The browser itself asks for the icon at each change of address.
const OFFLINE_FAVICON = /ERR_INTERNET_DISCONNECTED .*favicon\.ico$/;

const test = base.test.extend({
  app: async ({ page, context, baseURL }, provide) => {
    const faults = [];
    page.on('console', (message) => {
      const fault = `${message.text()} ${message.location().url}`;
      if (message.type() === 'error' && !OFFLINE_FAVICON.test(fault)) faults.push(fault);
    });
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
