// Takes the pictures in docs/images: npx tsx scripts/screenshots.ts METRO-MANILA.osm.pbf
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { expect, type Page } from '@playwright/test';
import sharp, { type Sharp } from 'sharp';
import { ROOT, task } from './commands';
import { button, withDemo, type Demo } from './demo-phone';

const FOLDER = path.join(ROOT, 'docs/images');
const PIXEL_RATIO = 2;
const SIZE = { width: 468, height: 1013 };
const GAP = 36;
const MAP_DRAWN_MS = 2500;
const TRIP_MS = 600_000;

const CORNERS = Buffer.from(
  `<svg width="${SIZE.width}" height="${SIZE.height}"><rect width="100%" height="100%" rx="28"/></svg>`,
);

const keep = (image: Sharp, name: string): Promise<unknown> =>
  image.png({ palette: true, dither: 0 }).toFile(path.join(FOLDER, `${name}.png`));

async function capture(page: Page, name?: string): Promise<Buffer> {
  await page.waitForTimeout(MAP_DRAWN_MS);
  const picture = await sharp(await page.screenshot())
    .resize(SIZE)
    .composite([{ input: CORNERS, blend: 'dest-in' }])
    .toBuffer();
  if (name) await keep(sharp(picture), `fares-${name}`);
  return picture;
}

function sideBySide(screens: Buffer[]): Sharp {
  const step = SIZE.width + GAP;
  const canvas = { width: GAP + step * screens.length, height: SIZE.height + 2 * GAP };
  return sharp({ create: { ...canvas, channels: 3, background: '#00592D' } }).composite(
    screens.map((input, n) => ({ input, left: GAP + n * step, top: GAP })),
  );
}

async function photograph({ url, openPhone, asAdmin }: Demo): Promise<void> {
  await asAdmin('PUT /admin/payment-gateway', { mode: 'decline' });
  const page = await openPhone(PIXEL_RATIO);
  const searchFor = async (typed: string): Promise<void> => {
    await page.getByLabel('Search for a place').fill(typed);
    await button(page, new RegExp(`^${typed}`))
      .first()
      .click();
  };

  await button(page, /^Parcel$/).click();
  await button(page, /^Home/).click();
  await page.getByRole('radio', { name: /^Document, ₱/ }).waitFor();
  // The simulated drivers take a while to come online.
  await expect(async () => {
    await page.reload();
    await page.getByRole('radio', { name: /^Document.*Pickup in/ }).waitFor({ timeout: 5000 });
  }).toPass({ timeout: TRIP_MS });
  await page.getByLabel('Recipient’s name').fill('Sample Recipient');
  await page.getByLabel('Recipient’s mobile').fill('900 000 0009');
  await page.getByLabel('Recipient’s mobile').blur();
  const parcel = await capture(page, 'parcel');
  await button(page, /^Drop-off/).click();
  await button(page, /^Use current location/).click();
  await capture(page, 'too-close');

  await button(page, 'Back').click();
  await button(page, 'Where to?').click();
  await searchFor('SM Megamall');
  const ride = await capture(page, 'ride');
  await page.getByRole('radio', { name: /^Car/ }).click();
  await button(page, 'Price details').click();
  await capture(page, 'breakdown');
  await button(page, 'Close').click();
  await page.getByRole('radio', { name: /^Online/ }).click();
  await button(page, /^Book Car/).click();
  await capture(page, 'declined');

  await button(page, /^Pay cash instead/).click();
  await button(page, 'View receipt').click({ timeout: TRIP_MS });
  await capture(page, 'receipt');
  await page.goto(url);
  await keep(sideBySide([await capture(page), ride, parcel]), 'overview');
}

task(async (extracts) => {
  if (extracts.length === 0) {
    throw new Error('Name an OpenStreetMap extract of Metro Manila, so that the map shows roads.');
  }
  mkdirSync(FOLDER, { recursive: true });
  await withDemo(extracts, photograph);
});
