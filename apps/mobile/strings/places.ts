import type { LatLng } from '@frp/core';

export const PLACE_WORDS = {
  search: 'Search for a place',
  searchHint: 'Mall, street, barangay…',
  clear: 'Clear search',
  searching: 'Searching…',
  noResults: (typed: string) => `Nothing found for “${typed}”`,
  noResultsHelp: 'Try a landmark nearby, or choose the spot on the map.',
  noteFound: (note: string) => `“${note}” goes with the address, for the driver.`,

  save: (name: string) => `Save ${name}`,
  saveTitle: 'Save this place',
  saveName: 'Name',
  saveNames: ['Home', 'Work', 'School'],
  saveAction: 'Save place',
  savedAs: (label: string) => `Saved as ${label}`,

  current: 'Current location',
  useCurrent: 'Use current location',
  location: {
    locating: 'Finding your location…',
    slow: 'Finding you is taking a while. You can type your address instead.',
    denied: 'Location is off for this app, so type your address instead.',
    unavailable: 'Your phone could not find where you are. Type your address instead.',
    outside: 'You are outside the cities we serve. Type an address in one of them.',
  },

  onMap: 'Choose on map',
  pinMap: 'Map. Move it to put the pin on the exact spot',
  pinHelp: 'Move the map to place the pin',
  pinLoading: 'Finding the address…',
  pinConfirm: 'Confirm this spot',
  pinNotServed: 'This spot is outside the cities we serve.',
  pinUnlabelled: ({ lat, lng }: LatLng) => `Pin at ${lat.toFixed(5)} ${lng.toFixed(5)}`,
} as const;
