import { getChildren, getParent, pointToTile, tileToBBOX } from '@mapbox/tilebelt';
import type { LatLng } from '@frp/core';
import type { Polygon } from 'geojson';
import type { Box } from '../routing/coverage';

export type Tile = [x: number, y: number, zoom: number];

/** Where Web Mercator ends. */
const MAX_LATITUDE = 85;

export const tileName = (tile: Tile): string => tile.join('-');
export const tileFromName = (name: string): Tile => name.split('-').map(Number) as Tile;
export const boxOf = (tile: Tile): Box => tileToBBOX(tile) as unknown as Box;
export const parentOf = (tile: Tile): Tile => getParent(tile) as Tile;
export const childrenOf = (tile: Tile): Tile[] => getChildren(tile) as Tile[];

export const tileAt = ({ lat, lng }: LatLng, zoom: number): Tile =>
  pointToTile(lng, Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)), zoom) as Tile;

export function tilesTouching([west, south, east, north]: Box, zoom: number): Tile[] {
  const [left, top] = tileAt({ lat: north, lng: west }, zoom);
  const [right, bottom] = tileAt({ lat: south, lng: east }, zoom);
  const tiles: Tile[] = [];
  for (let x = left; x <= right; x++) for (let y = top; y <= bottom; y++) tiles.push([x, y, zoom]);
  return tiles;
}

/** Anticlockwise from the south-west corner. */
export const boxPolygon = ([west, south, east, north]: Box): Polygon => ({
  type: 'Polygon',
  coordinates: [
    [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
      [west, south],
    ],
  ],
});
