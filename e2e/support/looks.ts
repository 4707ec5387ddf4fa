import path from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

const CONTROLS =
  'button, a[href], input, textarea, select, [role=button], [role=radio], [role=tab], [role=switch], [role=link], [role=checkbox]';

/** With `SHOTS` set to a folder, saves the screen there at both phone sizes. */
export async function photograph(page, name) {
  if (!process.env.SHOTS) return;
  const own = page.viewportSize();
  for (const size of [
    { width: 320, height: 568 },
    { width: 390, height: 844 },
  ]) {
    await page.setViewportSize(size);
    await page.waitForTimeout(500);
    await page.screenshot({ path: path.join(process.env.SHOTS, `${name}-${size.width}.png`) });
  }
  await page.setViewportSize(own);
}

export async function expectNoAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`)).toEqual([]);
}

export async function expectThumbSizedControls(page) {
  const small = await page.locator(CONTROLS).evaluateAll((controls) =>
    controls
      .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
      .filter((control) => {
        const { width, height } = control.getBoundingClientRect();
        return Math.min(width, height) < 43.5;
      })
      .map((control) => control.outerHTML.slice(0, 200)),
  );
  expect(small).toEqual([]);
}

/** The checks that every state of every phone screen must pass. */
export async function inspect(page, name) {
  await photograph(page, name);
  await expect(() => expectNoAxeViolations(page)).toPass({ timeout: 20_000 });
  await expectThumbSizedControls(page);
}
