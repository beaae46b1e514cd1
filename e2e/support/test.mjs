import { test as base, expect } from '@playwright/test';
import { openPhone } from './phone.mjs';

export { expect };

export const test = base.extend({
  /** Opens a phone in a page of its own. The test fails if any phone logs an error. */
  async newPhone({ context }, provide) {
    const errors = [];
    await provide(async ({ expectedError, ...options } = {}) => {
      const page = await context.newPage();
      const note = (text) => expectedError?.test(text) || errors.push(text);
      page.on('console', (message) => message.type() === 'error' && note(message.text()));
      page.on('pageerror', (error) => note(error.stack));
      return openPhone(page, options);
    });
    expect(errors).toEqual([]);
  },

  /** A phone with the default hours saved, on Monday at 08:00. */
  async phone({ newPhone }, provide) {
    await provide(await (await newPhone()).onboard());
  },
});
