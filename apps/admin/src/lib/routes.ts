export const ROUTES = {
  cities: '/',
  newCity: '/cities/new/',
  // A static export has no page for a city added later, so the id travels in the query.
  city: (id: string) => `/cities/edit/?id=${encodeURIComponent(id)}`,
  orders: '/orders/',
  drivers: '/drivers/',
  restaurants: '/restaurants/',
  resets: '/resets/',
  deletions: '/deletions/',
  payments: '/payments/',
} as const;
