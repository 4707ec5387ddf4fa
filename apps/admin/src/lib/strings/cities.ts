import { COUNTRY } from '@frp/core';
import { formatFigure } from '../format';

const area = (squareM: number): string =>
  `${formatFigure(squareM / 1e6, squareM < 1e7 ? 2 : 0)} km²`;

export const CITIES = {
  lead: "The pickup's city sets the price. Where outlines overlap, the smaller one wins.",
  city: 'City',
  changed: 'Changed',
  edit: 'Edit',
  area,
  searchHint: 'City name',
  unknown: 'There is no such city.',

  sections: 'Parts of this city',
  speedsTab: 'Speeds',
  areaTab: 'Area',
  detailsTitle: 'Name and time zone',
  name: 'City name',
  timeZone: 'Time zone',
  outline: 'Outline',
  redrawn: (squareM: number) => `${area(squareM)}, redrawn`,
  replaceOutline: 'Replace the outline',

  newLead: 'Customers can book in a city as soon as it is added with fares.',
  newDetails: 'Name and fares',
  idHint: (id: string) => `Its id in the API will be ${id}.`,
  nameUnusable: 'Use a name with at least one Latin letter or digit.',
  exists: (name: string) => `${name} already exists. Edit it, or choose another name.`,
  openExisting: (name: string) => `Edit ${name}`,
  startWith: 'Fares and speeds to start with',
  startingRates: 'The starting rates',
  copyOf: (name: string) => `A copy of ${name}`,
  noFares: 'No fares yet: take no bookings',
  outlineMissing: 'Choose a town and a radius, or a GeoJSON file.',
  add: 'Add city',
  added: (name: string) => `${name} was added.`,
} as const;

export const OUTLINES = {
  source: 'Outline from',
  fromTown: 'Town and radius',
  fromFile: 'GeoJSON',
  town: 'Town',
  townHint: 'Type a name, then choose it from the list.',
  townResults: 'Matching places',
  noTowns: 'No place has that name. Check the spelling, or use GeoJSON.',
  radius: 'Radius',
  radiusUnit: 'km',
  radiusHint: 'A circle can take in the sea or another island. If it does, use GeoJSON.',
  radiusUnreadable: (min: number, max: number) => `Type a radius from ${min} to ${max} km.`,
  chooseFile: 'Choose a GeoJSON file',
  fileHint: 'Or drop it here. As saved by geojson.io, QGIS, mapshaper or Overpass.',
  paste: 'Or paste GeoJSON',
  fileTooLarge: (bytes: number) =>
    `This file is over ${bytes / 1024 / 1024} MB. Keep only the city's outline, and simplify it.`,
  fileEmpty: 'This file is empty.',
  fileUnreadable: 'This file could not be opened. Choose it again.',
  isXml: 'This is XML, such as KML or GPX. Export the outline as GeoJSON instead.',
  isZip: 'This is a zip, such as a KMZ or a shapefile. Export the outline as GeoJSON instead.',
  isWkt: 'This is WKT. Export the outline as GeoJSON instead.',
  notUtf8: 'This is not UTF-8 text. Export the outline as GeoJSON in UTF-8.',
  notJson: (reason: string) =>
    `This is not valid JSON, so it may be cut short or edited: ${reason}`,
  leftOut: (count: number) =>
    count === 1
      ? 'One point or open line was left out.'
      : `${count} points or open lines were left out.`,

  mapTitle: 'Service area',
  mapLabel: (summary: string) => `Map of the outline: ${summary}`,
  nothingDrawn: 'The outline is drawn here',
  nothingDrawnHint: 'Check it on the map before you add the city.',
  summary: (squareM: number, parts: number) =>
    parts > 1 ? `${area(squareM)} in ${parts} parts` : area(squareM),
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  credit: '© OpenStreetMap contributors · GeoNames',
  thisOutline: 'This outline',
  savedOutline: 'Saved outline',
  otherCities: 'Other cities',
  winsOver: (name: string) =>
    `Overlaps ${name}. This outline is smaller, so pickups in the shared area use this city's fares.`,
  losesTo: (name: string) =>
    `Overlaps ${name}. That outline is smaller, so pickups in the shared area keep its fares.`,
  abroad: `This outline lies outside the ${COUNTRY.name}. Check that it is the right file.`,
} as const;
