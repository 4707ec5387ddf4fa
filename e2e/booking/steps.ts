import { setRates } from '../../testing/fares';
import { expect, test as base } from '../support/fixtures';

export { expect };

export const CUBAO = { text: 'Gateway Mall, Cubao', lat: 14.6219, lng: 121.0528 };
export const WORK = { label: 'Work', text: 'Tektite, Pasig', lat: 14.5826, lng: 121.0622 };
export const HOME = { label: 'Home', text: 'Maginhawa, Quezon City', lat: 14.6465, lng: 121.0606 };
export const FIVE_KM = { distanceM: 5000, durationS: 600 };

export const test = base.extend({
  /** The administrator, who has set the round rates. */
  admin: [
    async ({ server }, use) => {
      const admin = await server.user('admin');
      await setRates(admin);
      await use(admin);
    },
    { auto: true },
  ],

  /** A customer with Work and Home saved. */
  customer: async ({ server }, use) => {
    const customer = await server.user('customer', { name: 'Liza' });
    for (const address of [WORK, HOME]) await save(customer, address);
    await use(customer);
  },

  /** Opens the app as that customer, standing in Cubao. */
  open: ({ phone, customer }, use) =>
    use(async (path, options = {}) => {
      const page = await phone({ as: customer, at: CUBAO, ...options });
      await stored(page, customer.email);
      if (path !== '/') await page.goto(path);
      return page;
    }),
});

/** The app writes its state a moment after each change, so a restart waits for that. */
export const stored = (page, words) =>
  page.waitForFunction((text) => localStorage.getItem('persist:app')?.includes(text), words);

/** The same wait, for the emptying of a form that has just been booked. */
export const formEmptied = (page, type) =>
  page.waitForFunction(
    (form) => !JSON.parse(JSON.parse(localStorage.getItem('persist:app')).booking)[form].dropoff,
    type,
  );

export async function save(customer, address) {
  expect((await customer.post('/me/addresses', address)).ok).toBe(true);
}

export const button = (page, name) => page.getByRole('button', { name });
export const tile = (page, name) => page.getByRole('radio', { name: new RegExp(`^${name}`) });
export const picker = (page) => page.getByRole('dialog').first();
export const bookButton = (page) => button(page, /^(Book (Motorbike|Car)|Confirm parcel)/);

export async function choose(page, end, row) {
  await button(page, new RegExp(`^${end}:`)).click();
  await button(picker(page), new RegExp(`^${row}`)).click();
}

export async function search(page, end, typed) {
  await button(page, new RegExp(`^${end}:`)).click();
  await page.getByLabel('Search for a place').fill(typed);
}

export async function fillParcel(page) {
  await page.getByLabel('Recipient’s name').fill('Ate Baby');
  await page.getByLabel('Recipient’s mobile').fill('0917 123 4567');
  await page.getByLabel('What are you sending?').fill('Birthday gift');
}

export async function writeNote(page, note) {
  await button(page, /note for the driver/i).click();
  await page.getByRole('textbox', { name: 'Note for the driver' }).fill(note);
  await button(page, 'Done').click();
}

/** The bodies of the quote requests that the page makes from now on. */
export function watchQuotes(page) {
  const asked = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/api/quotes')) asked.push(request.postDataJSON());
  });
  return asked;
}

export const ordersOf = async (customer) => (await customer.get('/orders').expect(200)).body.items;

/** Waits for tracking to open, and gives the order that it shows. */
export async function tracked(page, customer) {
  await page.waitForURL(/\/orders\/\w+$/);
  return (await customer.get(new URL(page.url()).pathname).expect(200)).body;
}

export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = resolve));
  return { open, opened };
}
