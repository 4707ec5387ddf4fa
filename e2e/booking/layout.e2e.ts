import { inspect } from '../support/looks';
import { bookButton, button, expect, fillParcel, picker, save, search, test, tile } from './steps';

const SMALL = { width: 320, height: 568 };
/** What a small phone has left with its keyboard up. */
const ABOVE_KEYBOARD = { width: 320, height: 300 };
const LONG = {
  label: 'Bahay ni Lola Concepcion sa Mandaluyong',
  text: 'Dr. Jose Fabella Memorial Hospital Annex, Addition Hills, Mandaluyong',
  lat: 14.5836,
  lng: 121.0409,
};

/** No words spill from their own box, their control or the screen's sides. */
async function expectNothingClipped(page) {
  const clipped = await page.locator('[dir=auto]:not(input, textarea)').evaluateAll((texts) =>
    texts
      .filter((text) => text.checkVisibility() && !text.closest('[aria-hidden=true]'))
      .filter((text) => {
        const own = text.getBoundingClientRect();
        const box = (text.closest('button, [role=radio]') ?? document.body).getBoundingClientRect();
        const spills = text.scrollWidth > text.clientWidth + 1;
        const cut = text.scrollHeight > text.clientHeight + 4;
        return spills || cut || own.left < box.left - 1 || own.right > box.right + 1;
      })
      .map((text) => text.textContent),
  );
  expect(clipped).toEqual([]);
}

async function expectReachable(control) {
  await control.scrollIntoViewIfNeeded();
  await expect(control).toBeInViewport({ ratio: 0.95 });
}

for (const textSize of [100, 200]) {
  test(`nothing is clipped at 320 points with ${textSize}% text`, async ({ open, customer }) => {
    await save(customer, LONG);
    const page = await open('/', { viewport: SMALL });
    await page.addStyleTag({ content: `html { font-size: ${textSize}% }` });
    const check = async (name, ...controls) => {
      for (const control of controls) await expectReachable(control);
      await expectNothingClipped(page);
      await inspect(page, `text${textSize}-${name}`);
    };

    await check('home', button(page, /^Bahay/), button(page, /^Parcel$/));
    await button(page, /^Bahay/).click();
    await expect(bookButton(page)).toBeEnabled();
    await check('ride', tile(page, 'Online'), tile(page, 'Motorbike'), bookButton(page));
    await button(page, 'Price details').click();
    await check('breakdown', page.getByRole('listitem').last());
    await button(page, 'Close').click();

    await tile(page, 'Online').click();
    await bookButton(page).click();
    await check('declined', button(page, 'Try online again'), button(page, /^Pay cash instead/));

    await search(page, 'Drop-off', 'makati');
    const result = button(picker(page), /^Makati/).first();
    await check('results', result);
    await result.click();
    await expect(button(page, 'Confirm this spot')).toBeEnabled();
    await check('pin', button(page, 'Confirm this spot'));
    await button(page, 'Confirm this spot').click();

    await button(page, 'Back').click();
    await button(page, /^Parcel$/).click();
    await button(page, /^Bahay/).click();
    await fillParcel(page);
    await check('parcel', tile(page, 'Cash'), tile(page, 'Small'), bookButton(page));
  });
}

test('with the keyboard up, the field being typed in and its button are in view', async ({
  open,
}) => {
  const page = await open('/parcel', { viewport: SMALL });
  await button(page, /^Work/).click();
  await expect(bookButton(page)).toBeEnabled();
  await page.setViewportSize(ABOVE_KEYBOARD);
  const expectInView = async (...parts) => {
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 0.95 });
  };

  await page.getByLabel('Recipient’s name').click();
  for (const label of ['Recipient’s name', 'Recipient’s mobile', 'What are you sending?']) {
    await expect(page.getByLabel(label)).toBeFocused();
    await expectInView(page.getByLabel(label), bookButton(page));
    await page.keyboard.press('Enter');
  }

  await button(page, 'Add a note for the driver').click();
  await expectInView(page.getByRole('textbox', { name: 'Note' }), button(page, 'Done'));
  await button(page, 'Done').click();

  await search(page, 'Drop-off', 'makati');
  await expectInView(
    page.getByLabel('Search for a place'),
    button(picker(page), /^Makati/).first(),
  );
});
