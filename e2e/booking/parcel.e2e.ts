import { inspect } from '../support/looks';
import { bookButton, button, CUBAO, expect, fillParcel, FIVE_KM, ordersOf, save } from './steps';
import { formEmptied, stored, test, tile, tracked, watchQuotes, WORK, writeNote } from './steps';

async function expectFormKept(page) {
  await expect(page.getByLabel('Recipient’s name')).toHaveValue('Ate Baby');
  await expect(page.getByLabel('Recipient’s mobile')).toHaveValue('0917 123 4567');
  await expect(page.getByLabel('What are you sending?')).toHaveValue('Birthday gift');
}

test('the price comes before the recipient, and sizes switch with no request', async ({
  server,
  open,
}) => {
  server.fixRoute({ distanceM: 300, durationS: 60 });
  const page = await open('/parcel');
  const asked = watchQuotes(page);
  await button(page, /^Work/).click();
  await expect(bookButton(page)).toHaveText('Confirm parcel · Cash₱50');
  await expect(tile(page, 'Document')).toHaveAccessibleName(/₱50, An envelope/);
  await expect(tile(page, 'Small')).toHaveAccessibleName(/₱70, Shoebox, up to 5 kg/);
  await expect(page.getByText('What may not be sent')).toBeAttached();
  await inspect(page, 'parcel-priced');

  await tile(page, 'Small').click();
  await expect(bookButton(page)).toHaveText('Confirm parcel · Cash₱70');
  await button(page, 'Price details').click();
  await expect(page.getByRole('listitem')).toHaveText([
    'Base fare₱40',
    /^Distance.*₱3$/,
    /^Time.*₱2$/,
    /^Top-up to the minimum.*₱5$/,
    'Parcel sizeSmall₱20',
    'Total₱70',
  ]);
  await inspect(page, 'parcel-breakdown');
  await button(page, 'Close').click();
  await tile(page, 'Document').click();
  await expect(bookButton(page)).toHaveText('Confirm parcel · Cash₱50');
  expect(asked).toHaveLength(1);
});

test('acceptance check 10: ends 100 m apart cannot be confirmed', async ({ open, customer }) => {
  const nextDoor = { label: 'Next door', text: 'Aurora', lat: CUBAO.lat + 0.0009, lng: CUBAO.lng };
  await save(customer, nextDoor);
  const page = await open('/parcel');
  await button(page, /^Next door/).click();
  await expect(page.getByRole('alert')).toContainText('at least 200 m apart');
  await inspect(page, 'parcel-too-close');
  await fillParcel(page);
  await expect(bookButton(page)).toBeDisabled();
  expect(await ordersOf(customer)).toEqual([]);
});

test('Confirm goes to the first missing field, with each error beside its own', async ({
  open,
}) => {
  const page = await open('/parcel');
  await button(page, /^Work/).click();
  await page.getByLabel('Recipient’s mobile').fill('(02) 8123 4567');
  await bookButton(page).click();
  await expect(page.getByLabel('Recipient’s name')).toBeFocused();
  await expect(page.getByLabel('Recipient’s mobile')).toHaveAccessibleDescription(
    /not a mobile number/,
  );
  await inspect(page, 'parcel-errors');
});

test('when the route call times out: a plain message, Retry, and the form kept', async ({
  server,
  open,
}) => {
  server.fixRoute(() => new Promise(() => {}));
  const page = await open('/parcel');
  await button(page, /^Work/).click();
  await fillParcel(page);
  await expect(page.getByRole('alert')).toContainText('took too long', { timeout: 30_000 });
  await expect(bookButton(page)).toBeDisabled();
  await expectFormKept(page);
  await inspect(page, 'parcel-timeout');

  server.fixRoute(FIVE_KM);
  await button(page, 'Retry').click();
  await expect(bookButton(page)).toHaveText('Confirm parcel · Cash₱110');
  await expectFormKept(page);
});

test('the form survives a restart, and its recipient is offered next time', async ({
  open,
  customer,
}) => {
  const page = await open('/parcel');
  await button(page, /^Work/).click();
  await tile(page, 'Small').click();
  await fillParcel(page);
  await writeNote(page, 'Leave with the guard');
  await stored(page, 'Leave with the guard');
  await page.reload();
  await expectFormKept(page);
  await bookButton(page).click();
  const recipient = { name: 'Ate Baby', mobile: '+639171234567' };
  expect(await tracked(page, customer)).toMatchObject({
    parcelSize: 'small',
    dropoff: { text: WORK.text },
    recipient,
    description: 'Birthday gift',
    note: 'Leave with the guard',
  });

  await formEmptied(page, 'parcel');
  await page.goto('/parcel');
  await button(page, /^Home/).click();
  await expect(page.getByLabel('Recipient’s name')).toHaveValue('');
  await button(page, /^Ate Baby/).click();
  await expect(page.getByLabel('Recipient’s mobile')).toHaveValue('917 123 4567');
  await inspect(page, 'parcel-recent-recipient');
  await page.getByLabel('What are you sending?').fill('Keys');
  await bookButton(page).click();
  expect(await tracked(page, customer)).toMatchObject({ recipient, description: 'Keys' });
});
