// Playwright's `test`, extended so that any console error or uncaught exception fails the test.
import { test as baseTest, expect } from '@playwright/test';

// Chromium itself logs every failed request, including those that a test provokes.
const NETWORK_LOG_PATTERN =
  /^(Failed to load resource|WebSocket connection to)/;

function collectErrors(context, errors) {
  context.on('weberror', webError => errors.push(webError.error().stack));
  context.on('console', message => {
    if (
      message.type() === 'error' &&
      !NETWORK_LOG_PATTERN.test(message.text())
    ) {
      errors.push(message.text());
    }
  });
}

export const test = baseTest.extend({
  consoleErrors: [
    async ({ context }, provide) => {
      const errors = [];
      collectErrors(context, errors);
      await provide(errors);
      expect(errors, 'console errors').toEqual([]);
    },
    { auto: true },
  ],

  /** A page with its own storage, which is a second device. */
  secondPage: async ({ browser, consoleErrors }, provide) => {
    const context = await browser.newContext();
    collectErrors(context, consoleErrors);
    await provide(await context.newPage());
    await context.close();
  },
});

/** The DevAddresses of this run's server and stand-ins. */
export function getDevAddresses() {
  return JSON.parse(process.env.E2E_ADDRESSES);
}

export { expect };
