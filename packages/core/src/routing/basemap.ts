/** The base map is Mapbox Vector Tiles at `/api/basemap/{z}/{x}/{y}`, down to this zoom. */
export const BASEMAP_MAX_ZOOM = 14;

/** From the most important to the least. */
export const ROAD_CLASSES = [
  'expressway',
  'primary',
  'secondary',
  'tertiary',
  'street',
  'service',
] as const;
export type RoadClass = (typeof ROAD_CLASSES)[number];

/** A tile's layers, from the bottom up. */
export const BASEMAP_LAYERS = [
  'sea',
  'land',
  'cities',
  'green',
  'grounds',
  'water',
  'rivers',
  'grid',
  'buildings',
  'rails',
  'roads',
  'places',
] as const;
export type BasemapLayer = (typeof BASEMAP_LAYERS)[number];
