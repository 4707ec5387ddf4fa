import fc from 'fast-check';
import { formatMoney } from '../basics/money';
import { typedAmount } from './amount';
import { formatMobile, mobile } from './mobile';

const price = typedAmount(100, 5_000_000);

test('any mobile number reads the same however it is written', () => {
  const written = fc.property(
    fc.stringMatching(/^[89]\d{9}$/),
    fc.constantFrom('', '0', '63', '+63 ', '(+63) ', '+63 0', '0063'),
    fc.constantFrom('', ' ', '-', '\u00a0'),
    (n, prefix, gap) => {
      const typed = `\u202a${prefix}${[n.slice(0, 3), n.slice(3, 6), n.slice(6)].join(gap)}\u202c`;
      expect(mobile(typed)).toEqual({ ok: true, value: `+63${n}` });
      expect(mobile(formatMobile(`+63${n}`)).value).toBe(`+63${n}`);
    },
  );
  fc.assert(written, { seed: 1 });
});

test.each([
  ['0917123456', /short/],
  ['091712345678', /long/],
  ['(02) 8123 4567', /not a mobile/],
  ['+9171234567', /country code/],
  ['O9171234567', /letter O/],
  ['09171234567/09181234567', /one number/],
  ['0917 123 4567 (Globe)', /digits only/],
])('%s is refused with the cause', (typed, cause) => expect(mobile(typed).error).toMatch(cause));

test('any amount that is shown reads back as itself', () => {
  const shown = fc.property(fc.integer({ min: 100, max: 5_000_000 }), (n) => {
    expect(price(formatMoney(n)).value).toBe(n);
  });
  fc.assert(shown, { seed: 1 });
});

test.each(['150.', '150.-', 'P 150.00', 'Php. 150', '150php', '150 pesos', '150p'])(
  '%s is ₱150',
  (typed) => expect(price(typed).value).toBe(15000),
);

test.each([
  ['85,50', /two ways/],
  ['1.500', /two ways/],
  ['1.5k', /Type 1500/],
  ['50-70', /one peso amount/],
  ['-5', /negative/],
  ['0.99', /from ₱1/],
])('the amount %s is refused with the cause', (typed, cause) =>
  expect(price(typed).error).toMatch(cause),
);
