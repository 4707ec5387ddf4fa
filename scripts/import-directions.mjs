/** The modules that each server module may import. Calls go down this table; events go up. */
const SERVER_MODULES = {
  accounts: [],
  cities: [],
  payments: [],
  photos: [],
  places: ['cities'],
  auth: ['accounts'],
  drivers: ['accounts'],
  fares: ['cities', 'accounts'],
  routing: ['cities'],
  basemap: ['cities', 'places', 'routing'],
  'map-import': ['basemap', 'places', 'routing'],
  restaurants: ['accounts', 'cities', 'photos'],
  menus: ['restaurants', 'photos'],
  quotes: ['fares', 'routing', 'cities', 'drivers', 'menus', 'restaurants'],
  orders: ['quotes', 'payments', 'drivers', 'restaurants', 'accounts'],
  dispatch: ['orders', 'drivers', 'accounts'],
  tracking: ['orders', 'drivers'],
  chat: ['orders'],
  earnings: ['orders', 'drivers', 'cities'],
  realtime: ['auth', 'orders', 'dispatch', 'tracking', 'chat'],
  approvals: ['accounts', 'auth', 'drivers', 'orders', 'restaurants'],
  deletion: [
    'accounts',
    'auth',
    'chat',
    'dispatch',
    'drivers',
    'menus',
    'orders',
    'quotes',
    'restaurants',
  ],
  common: [],
};

/** The phone app's layers, top first. Each may import only those after it. */
const PHONE_LAYERS = [['app'], ['screens'], ['components', 'hooks'], ['store'], ['services']];

const otherApps = { regex: '^@frp/(api|mobile|admin)|/apps/', message: 'Apps share only core.' };

const forbid = (files, ...patterns) => ({
  files: [files],
  rules: { 'no-restricted-imports': ['error', { patterns: [otherApps, ...patterns] }] },
});

const serverRules = Object.entries(SERVER_MODULES).map(([name, allowed]) => {
  const others = Object.keys(SERVER_MODULES).filter((other) => other !== name);
  const barred = others.filter((other) => other !== 'common' && !allowed.includes(other));
  return forbid(
    `apps/api/src/${name}/**`,
    { regex: `^(\\.\\./)+(${barred.join('|')})/`, message: `${name} does not depend on this.` },
    {
      regex: `^(\\.\\./)+(${others.join('|')})/schemas/`,
      message: "No module touches another's schema.",
    },
  );
});

const phoneRules = PHONE_LAYERS.flatMap((folders, depth) => {
  const above = PHONE_LAYERS.slice(0, depth).flat().join('|');
  const upward = { regex: `^(@/|(\\.\\./)+)(${above})(/|$)`, message: 'Layers import downward.' };
  return depth === 0 ? [] : folders.map((folder) => forbid(`apps/mobile/${folder}/**`, upward));
});

export const importDirections = [forbid('{apps,packages}/**'), ...serverRules, ...phoneRules];
