import path from 'node:path';
import { expect, test as base } from '../support/fixtures';
import { inspect } from '../support/looks';

export { expect };

export async function signInToConsole(page, { email, password }) {
  await page.getByLabel('E-mail or mobile number').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const test = base.extend({
  admin: async ({ server }, use) => use(await server.user('admin')),

  /** Opens a page of the console at desktop size, in a browser of its own, signed in. */
  open: async ({ phone, admin }, use) =>
    use(async (route, as = admin) => {
      const desktop = { viewport: { width: 1440, height: 1000 }, isMobile: false, hasTouch: false };
      const page = await phone({ path: `/admin/${route}`, ...desktop, deviceScaleFactor: 1 });
      await signInToConsole(page, as);
      await expect(page.getByRole('button', { name: 'Sign out' })).toBeVisible();
      return page;
    }),
});

export const button = (page, name) => page.getByRole('button', { name, exact: true });
export const row = (page, text) => page.getByRole('row').filter({ hasText: text });

/** Axe and target sizes, then no sideways scrolling on the narrowest phone. */
export async function review(page, name) {
  const own = page.viewportSize();
  if (process.env.SHOTS)
    await page.screenshot({ path: path.join(process.env.SHOTS, `console-${name}.png`) });
  await inspect(page, `console-${name}`);
  await page.setViewportSize({ width: 320, height: 568 });
  await expect.poll(() => page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  await page.setViewportSize(own);
}
