import { isActive, OrderPayload, priceOf, QuotePayload, straightLineM } from '@frp/core';
import { moveTo } from './device';
import { anOrder } from './orders';
import { renderApp, signInAs } from './render';
import { readBody, Refusal, server } from './server';

export const CUBAO = { text: 'Aurora Boulevard, Cubao', lat: 14.6195, lng: 121.0511 };
export const MEGAMALL = { text: 'SM Megamall, Mandaluyong', lat: 14.5849, lng: 121.0566 };
export const MOA = { text: 'SM Mall of Asia, Pasay', lat: 14.5352, lng: 120.9822 };

const CHOICES = {
  ride: [{ vehicleType: 'motorbike' }, { vehicleType: 'car' }],
  parcel: ['document', 'small'].map((parcelSize) => ({ vehicleType: 'motorbike', parcelSize })),
};

/** Adds the place, quote and booking routes. What it gives back is theirs, to read or change. */
export function serveBooking() {
  const held = {
    rates: anOrder().rates,
    route: { distanceM: 5000, durationS: 600, source: 'roads', polyline: anOrder().polyline },
    vehicles: ['motorbike', 'car'],
    results: { items: [] },
    quotes: new Map(),
    orders: new Map(),
  };
  server.on('GET /places', () => held.results);
  server.on('GET /places/reverse', ({ query }) => ({
    ...query,
    text: straightLineM(query, CUBAO) < 100 ? CUBAO.text : `Street at ${query.lat}`,
    served: query.lat > 14 && query.lat < 15,
  }));
  server.on('POST /quotes', ({ body }) => {
    const trip = readBody(QuotePayload, body);
    const options = CHOICES[trip.type]
      .filter(({ vehicleType }) => held.vehicles.includes(vehicleType))
      .map((choice) => ({
        ...choice,
        ...held.route,
        ...priceOf(held.rates, { ...held.route, ...choice, type: trip.type }),
        rates: held.rates,
        pickupEtaS: 180,
      }));
    const quote = { id: server.newId(), city: 'metro-manila', validForS: 600, options };
    held.quotes.set(quote.id, trip);
    return quote;
  });
  server.on('POST /orders', ({ body, user }) => {
    const { quoteId: id, ...details } = readBody(OrderPayload, body);
    if (!held.orders.has(id)) {
      held.orders.set(id, anOrder({ ...held.quotes.get(id), ...details, id, customerId: user.id }));
    }
    return held.orders.get(id);
  });
  server.on('GET /orders', ({ query }) => ({
    items: [...held.orders.values()].filter(({ status }) => isActive(status) === query.active),
  }));
  server.on('GET /orders/:id', ({ params }) => {
    if (!held.orders.has(params.id)) throw new Refusal('not_found');
    return held.orders.get(params.id);
  });
  return held;
}

export const draft = (pickup, dropoff) => ({
  pickup: pickup && { point: pickup },
  dropoff: dropoff && { point: dropoff },
  note: '',
});

/** The app at `url` for a new customer who stands at `at`, or whose phone has no fix. */
export async function openAsCustomer(url: string, booking = {}, at = CUBAO) {
  if (at) moveTo(at);
  return renderApp(url, { user: await signInAs({ role: 'customer' }), state: { booking } });
}

export const quotesAsked = () => server.requests('POST /quotes').map(({ body }) => body);
export const ordersSent = () => server.requests('POST /orders').map(({ body }) => body);
