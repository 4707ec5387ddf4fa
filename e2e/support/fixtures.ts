import { expect, test as base } from '@playwright/test';
import { startServer } from '../../testing/server';

export { expect };

export const test = base.extend({
  /** Settings for this test's server: `test.use({ serverEnv: {…} })`. */
  serverEnv: [{}, { option: true }],

  server: async ({ serverEnv }, use) => {
    const server = await startServer({ env: serverEnv });
    await use(server);
    await server.stop();
  },

  baseURL: ({ server }, use) => use(server.url),

  /**
   * Opens the app in a browser of its own: `phone({ as: user, at: { lat, lng } })`.
   * Without `at`, location is denied. Other options are Playwright's for a context.
   * The test fails if the page throws or asks anything of another host.
   */
  phone: async ({ browser, server }, use) => {
    const contexts = [];
    const faults = [];
    await use(async ({ as, at, path = '/', ...options } = {}) => {
      const located = at && {
        geolocation: { latitude: at.lat, longitude: at.lng },
        permissions: ['geolocation'],
      };
      const context = await browser.newContext({ baseURL: server.url, ...located, ...options });
      contexts.push(context);
      context.on('weberror', (fault) => faults.push(String(fault.error().stack)));
      context.on('request', (request) => {
        const url = request.url();
        if (/^https?:/.test(url) && !url.startsWith(server.url)) faults.push(`Asked for ${url}`);
      });
      const page = await context.newPage();
      if (as) await signIn(page, as);
      if (!as || path !== '/') await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});

export async function signIn(page, { email, password }) {
  await page.goto('/sign-in');
  await page.getByLabel('Mobile number or e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in', exact: true }).click();
  await page.waitForURL((url) => url.pathname !== '/sign-in');
  await page.waitForFunction((e) => localStorage.getItem('persist:app')?.includes(e), email);
}
