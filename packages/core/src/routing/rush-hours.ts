/** The weekday hours, in a city's own time, when its rush speeds apply. `to` is not included. */
export const RUSH_HOURS: readonly { from: number; to: number }[] = [
  { from: 7, to: 10 },
  { from: 17, to: 20 },
];
