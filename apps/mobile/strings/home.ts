export const HOME_WORDS = {
  greeting: (name: string) => `Kumusta, ${name}`,
  tagline: 'See the price before you book.',
  lookAgain: 'Looks for your location again',
  active: 'Active orders',
  destinations: 'Your places',
  firstRide: 'Places you go to or save will be here, one tap from a price.',
  unconfirmed: (service: string) => `Your last ${service.toLowerCase()} booking is not confirmed.`,
  review: 'Check it',
} as const;
