import type { BasemapLayer, RoadClass } from '@frp/core';
import type { Tags } from './pbf/elements';

/** How something appears on the base map. */
export interface Drawing {
  layer: BasemapLayer;
  /** The first tile zoom that has it. */
  minZoom: number;
  kind?: RoadClass;
  name?: string;
}

const ROADS = new Map<string, [RoadClass, number]>([
  ['motorway', ['expressway', 6]],
  ['trunk', ['primary', 7]],
  ['primary', ['primary', 9]],
  ['secondary', ['secondary', 10]],
  ['tertiary', ['tertiary', 11]],
  ['motorway_link', ['tertiary', 12]],
  ['trunk_link', ['tertiary', 12]],
  ['primary_link', ['tertiary', 12]],
  ['secondary_link', ['street', 12]],
  ['tertiary_link', ['street', 12]],
  ['unclassified', ['street', 12]],
  ['residential', ['street', 12]],
  ['living_street', ['street', 13]],
  ['road', ['street', 13]],
  ['service', ['service', 14]],
  ['track', ['service', 14]],
]);

const AREAS: [Drawing, Record<string, string[]>][] = [
  [
    { layer: 'water', minZoom: 6 },
    { natural: ['water'], waterway: ['riverbank'], landuse: ['reservoir', 'aquaculture'] },
  ],
  [
    { layer: 'green', minZoom: 9 },
    {
      natural: ['wood', 'scrub', 'grassland', 'wetland'],
      landuse: ['forest', 'grass', 'meadow', 'cemetery', 'recreation_ground'],
      leisure: ['park', 'garden', 'golf_course', 'pitch'],
    },
  ],
  [
    { layer: 'grounds', minZoom: 10 },
    { aeroway: ['aerodrome'], amenity: ['university', 'college', 'school', 'hospital'] },
  ],
];

export function lineDrawing({
  highway = '',
  waterway,
  railway,
  ...tags
}: Tags): Drawing | undefined {
  const road = ROADS.get(highway);
  if (road) return { layer: 'roads', kind: road[0], minZoom: road[1], name: tags.name };
  if (tags.tunnel !== undefined && tags.tunnel !== 'no') return undefined;
  if (waterway === 'river') return { layer: 'rivers', minZoom: 10 };
  if (waterway === 'canal' || waterway === 'stream') return { layer: 'rivers', minZoom: 13 };
  const carriesPeople = ['rail', 'light_rail', 'subway'].includes(railway ?? '') && !tags.service;
  return carriesPeople ? { layer: 'rails', minZoom: 11 } : undefined;
}

export function areaDrawing(tags: Tags): Drawing | undefined {
  // Buildings are most of an extract; the named ones are enough to steer by.
  if (tags.building) return tags.name ? { layer: 'buildings', minZoom: 14 } : undefined;
  return AREAS.find(([, wanted]) =>
    Object.entries(wanted).some(([key, values]) => values.includes(tags[key] ?? '')),
  )?.[0];
}

export const isCoast = (tags: Tags): boolean => tags.natural === 'coastline';

/** A road that a trip may start or end on. */
export const isFreeRoad = (tags: Tags): boolean =>
  ROADS.has(tags.highway ?? '') && tags.toll !== 'yes';
