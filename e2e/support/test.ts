import AxeBuilder from '@axe-core/playwright';
import { test as base, expect } from '@playwright/test';
import { kvartal } from '../../backend/test/support/command.ts';
import { startBackend } from './backend.ts';

export { expect };

/** `baseURL` is the shared demo catalogue. Every test fails on a page error. */
export const test = base.extend({
  baseURL: async ({}, use) => use(process.env.DEMO_URL),

  page: async ({ page }, use) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await use(page);
    expect(errors).toEqual([]);
  },

  /** A server with an empty catalogue, for a test that imports its own offers. */
  ownBackend: async ({}, use) => {
    const backend = await startBackend(['serve']);
    await use(backend);
    await backend.stop();
  },
});

export const onDemo = (...args) => kvartal({ dataDir: process.env.DEMO_DIR }, ...args);

export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
  expect(
    grave.map(({ id, nodes }) => ({ id, where: nodes.map(({ html }) => html.slice(0, 200)) })),
  ).toEqual([]);
}
