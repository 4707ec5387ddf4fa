import { COUNTRY } from '../basics/country';

export const FARE_WORDS = {
  notCityId: (max: number) =>
    `A city's id is up to ${max} lower-case letters, digits and hyphens, like metro-manila.`,
  notTimeZone: `This is not a time zone. Use a name like ${COUNTRY.timeZone}.`,
  speedUnreadable: 'Type a speed in km/h, such as 21 or 18.5.',
} as const;

const spot = ([lng = 0, lat = 0]: readonly number[]): string =>
  `latitude ${lat.toFixed(5)}, longitude ${lng.toFixed(5)}`;

export const OUTLINE_WORDS = {
  notGeoJson: 'This is not GeoJSON. It needs a Polygon or MultiPolygon, or Features that hold one.',
  unknownType: (type: string) =>
    `"${type}" is not a GeoJSON type. Types are spelled exactly, like "Polygon" or "Feature".`,
  topoJson: 'This is TopoJSON. Export the outline as GeoJSON instead.',
  esriJson: 'This is Esri JSON. Export the outline as GeoJSON instead.',
  noShapes: 'There is no shape in this. Draw the area as a polygon and save it again.',
  onlyPoints: 'This holds only points. Draw the area as a polygon and save it again.',
  openLine: 'This is a line that does not end where it starts. Close it, or draw it as a polygon.',
  badNesting:
    'The coordinates are not nested as their type needs. A Polygon is a list of rings, and a ring is a list of [longitude, latitude] pairs.',
  badPosition: (found: string) => `${found} is not a [longitude, latitude] pair of numbers.`,
  swapped: (found: string) =>
    `Latitude and longitude are swapped in ${found}. GeoJSON puts longitude first.`,
  projected: (found: string) =>
    `${found} is not in degrees, so the outline is in a projected system. Export it as WGS 84 (EPSG:4326).`,
  tooManyPoints: (max: number) =>
    `The outline has more than ${max.toLocaleString(COUNTRY.locale)} points. Simplify it in your map tool first.`,
  tooIntricate: 'The outline is too intricate to check. Simplify it in your map tool first.',
  tooFewCorners: (at: readonly number[]) =>
    `The shape at ${spot(at)} has fewer than three corners.`,
  noArea: (at: readonly number[]) =>
    `The shape at ${spot(at)} encloses no area: its corners lie on one line.`,
  crossing: (at: readonly number[]) =>
    `The outline crosses itself near ${spot(at)}. Move the corners there so that no two edges cross.`,
  strayHole: (at: readonly number[]) =>
    `The hole at ${spot(at)} lies outside its polygon. Save separate areas as a MultiPolygon.`,
} as const;
