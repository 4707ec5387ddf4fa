import type { LatLng } from '@frp/core';

export const directionsUrl = ({ lat, lng }: LatLng): string =>
  `maps://?daddr=${lat},${lng}&dirflg=d`;
