import type { LatLng } from '@frp/core';

/** Android lets the driver choose among the navigation apps that are installed. */
export const directionsUrl = ({ lat, lng }: LatLng): string => `geo:${lat},${lng}?q=${lat},${lng}`;
