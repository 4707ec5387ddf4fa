/** Base ₱40, ₱10 a kilometre, ₱2 a minute, minimum ₱50: the table of the worked examples. */
export const ROUND_RATES = {
  baseCentavos: 4000,
  perKmCentavos: 1000,
  perMinCentavos: 200,
  minCentavos: 5000,
  parcelSurcharge: { document: 0, small: 2000 },
  foodDeliveryBaseCentavos: 3000,
};

/** Gives both of Metro Manila's vehicles these rates. */
export async function setRates(admin, rates = ROUND_RATES) {
  await Promise.all(
    ['motorbike', 'car'].map((vehicle) =>
      admin.put(`/admin/fare-tables/metro-manila/${vehicle}`, rates).expect(200),
    ),
  );
}
