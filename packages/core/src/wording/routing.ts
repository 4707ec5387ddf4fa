export const ROUTING_WORDS = {
  dropoffOutside: (city: string): string =>
    `We do not go there yet. Choose a drop-off within ${city}.`,
} as const;
