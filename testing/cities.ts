export const LEGAZPI = { text: 'Legazpi', lat: 13.14, lng: 123.74 };

/** A GeoJSON square that reaches `degrees` each way from a position. */
export const squareAround = ({ lat, lng }, degrees) => ({
  type: 'Polygon',
  coordinates: [
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
      [-1, -1],
    ].map(([east, north]) => [lng + east * degrees, lat + north * degrees]),
  ],
});

export const cityAround = (centre, degrees, more = {}) => ({
  name: 'Test City',
  timeZone: 'Asia/Manila',
  outline: squareAround(centre, degrees),
  ...more,
});
