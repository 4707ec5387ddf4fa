export const MAP = {
  credit: '© OpenStreetMap contributors · GeoNames',
  recentre: 'Centre the map again',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  markers: {
    pickup: 'Pickup',
    dropoff: 'Drop-off',
    store: 'Restaurant',
    motorbike: 'Driver on a motorbike',
    car: 'Driver in a car',
    me: 'Your position',
  },
} as const;
