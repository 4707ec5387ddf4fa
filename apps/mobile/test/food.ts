import { lineOf, subtotalOf, WEEK_DAYS, type MenuItem, type Restaurant } from '@frp/core';
import { anOrder } from './orders';
import { server } from './server';

export const HOME = { text: 'Kamuning Road, Quezon City', lat: 14.629, lng: 121.039 };

/** An open restaurant with one category, holding `dishes`: centavos by name. */
export function aRestaurant(name: string, dishes: Record<string, number>) {
  const store: Restaurant = {
    id: server.newId(),
    ownerId: server.newId(),
    name,
    photoUrl: null,
    addressText: 'Aurora Boulevard',
    lat: 14.6228,
    lng: 121.0535,
    open: true,
    hours: WEEK_DAYS.map((day) => ({ day, from: '08:00', to: '20:00' })),
    approved: true,
    openNow: true,
  };
  const category = { id: server.newId(), restaurantId: store.id, name: 'Ulam', sort: 0 };
  const items: MenuItem[] = Object.entries(dishes).map(([dish, priceCentavos]) => ({
    id: server.newId(),
    restaurantId: store.id,
    categoryId: category.id,
    name: dish,
    description: '',
    priceCentavos,
    photoUrl: null,
    available: true,
  }));
  return { store, menu: { categories: [category], items } };
}

/** Adds the customer's food routes, with a delivery fee of ₱53.40. Later changes to a menu show. */
export function serveRestaurants(...restaurants: ReturnType<typeof aRestaurant>[]) {
  const named = (id) => restaurants.find(({ store }) => store.id === id);
  server.on('GET /restaurants', () => ({
    items: restaurants.map(({ store }) => ({ ...store, distanceM: 1700 })),
  }));
  server.on('GET /restaurants/:id', ({ params }) => named(params.id).store);
  server.on('GET /restaurants/:id/menu', ({ params }) => named(params.id).menu);
  server.on('POST /quotes', ({ body }) => {
    const onMenu = (id) => named(body.restaurantId).menu.items.find((item) => item.id === id);
    const items = body.items.map(({ menuItemId, qty }) => lineOf(onMenu(menuItemId), qty));
    const lines = [
      { kind: 'subtotal', centavos: subtotalOf(items) },
      { kind: 'delivery', centavos: 5340 },
    ];
    const option = { ...anOrder(), lines, totalCentavos: subtotalOf(items) + 5340 };
    return { id: server.newId(), validForS: 600, items, options: [option] };
  });
}
