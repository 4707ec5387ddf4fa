import fc from 'fast-check';
import { priceOf } from './price';

const T = {
  baseCentavos: 4000,
  perKmCentavos: 1000,
  perMinCentavos: 200,
  minCentavos: 5000,
  parcelSurcharge: { document: 0, small: 2000 },
  foodDeliveryBaseCentavos: 3000,
};
const ride = (rates, distanceM, durationS) =>
  priceOf(rates, { type: 'ride', distanceM, durationS });

test('5 km in 10 minutes is ₱110, and one metre more is ₱111', () => {
  expect([5000, 5001].map((m) => ride(T, m, 600).totalCentavos)).toEqual([11000, 11100]);
});

test('a fare that floating point rounds a peso too high is exact', () => {
  expect(ride({ ...T, baseCentavos: 4500, perKmCentavos: 1500 }, 16_600, 60).totalCentavos).toBe(
    29600,
  );
});

test('the size surcharge comes after the minimum', () => {
  const parcel = (parcelSize) =>
    priceOf(T, { type: 'parcel', parcelSize, distanceM: 300, durationS: 60 });
  expect([parcel('document').totalCentavos, parcel('small').totalCentavos]).toEqual([5000, 7000]);
});

test('a delivery fee keeps its centavos', () => {
  const food = priceOf(T, { type: 'food', subtotalCentavos: 25650, distanceM: 2340, durationS: 1 });
  expect(food.lines.map((line) => line.centavos)).toEqual([25650, 5340]);
});

test('any fare equals exact big-integer arithmetic, and its lines add up to it', () => {
  const amount = fc.oneof(fc.nat(5000), fc.nat(1_000_000));
  const rates = fc.record({
    baseCentavos: amount,
    perKmCentavos: amount,
    perMinCentavos: amount,
    minCentavos: amount,
  });
  const exact = fc.property(rates, fc.nat(300_000), fc.nat(100_000), (r, m, s) => {
    const metered =
      BigInt(r.baseCentavos) * 60_000n +
      BigInt(r.perKmCentavos) * BigInt(m) * 60n +
      BigInt(r.perMinCentavos) * BigInt(s) * 1000n;
    const minimum = BigInt(r.minCentavos) * 60_000n;
    const pesos = ((metered > minimum ? metered : minimum) + 5_999_999n) / 6_000_000n;
    const { totalCentavos, lines } = ride({ ...T, ...r }, m, s);
    expect(totalCentavos).toBe(Number(pesos) * 100);
    expect(lines.reduce((sum, line) => sum + line.centavos, 0)).toBe(totalCentavos);
    expect(lines.every(({ centavos }) => Number.isInteger(centavos) && centavos >= 0)).toBe(true);
  });
  fc.assert(exact, { seed: 1, numRuns: 2000 });
});
