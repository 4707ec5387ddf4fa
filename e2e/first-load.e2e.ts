import { gzipSync } from 'node:zlib';
import { expect, test } from './support/fixtures';

test('the first load is at most 600 KB of gzipped JavaScript, served compressed', async ({
  phone,
  server,
}) => {
  const page = await phone({ as: await server.user() });
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
  const urls = await page.evaluate(() => [...document.scripts].map((script) => script.src));
  expect(urls).not.toHaveLength(0);

  let bytes = 0;
  for (const url of urls) {
    const response = await page.request.get(url);
    expect(response.headers()['content-encoding']).toMatch(/gzip|br/);
    bytes += gzipSync(await response.body()).length;
  }
  expect(bytes).toBeLessThanOrEqual(600_000);
});
