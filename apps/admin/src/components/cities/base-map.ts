import { BASEMAP_MAX_ZOOM, type BasemapLayer, type RoadClass } from '@frp/core';
// protomaps-leaflet builds on the global that importing Leaflet sets.
import 'leaflet';
import type { GridLayer } from 'leaflet';
import {
  CenteredTextSymbolizer,
  leafletLayer,
  LineSymbolizer,
  Padding,
  PolygonSymbolizer,
  type PaintRule,
} from 'protomaps-leaflet';

/** A canvas cannot take a class, so it reads the theme's values. */
export const themed = (name: string): string =>
  getComputedStyle(document.documentElement).getPropertyValue(`--${name}`);

const MAIN_ROADS: RoadClass[] = ['expressway', 'primary', 'secondary'];

const filled = (dataLayer: BasemapLayer, colour: string): PaintRule => ({
  dataLayer,
  symbolizer: new PolygonSymbolizer({ fill: themed(colour) }),
});

/** Just enough of the server's base map to tell where an outline lies: coast, main roads and towns. */
export const baseMap = (): GridLayer =>
  leafletLayer({
    url: '/api/basemap/{z}/{x}/{y}',
    maxDataZoom: BASEMAP_MAX_ZOOM,
    noWrap: true,
    paintRules: [
      filled('sea', 'color-info-tint'),
      filled('land', 'color-page'),
      filled('cities', 'color-page'),
      filled('water', 'color-info-tint'),
      {
        dataLayer: 'roads',
        filter: (_zoom, { props }) => MAIN_ROADS.includes(props.kind as RoadClass),
        symbolizer: new LineSymbolizer({ color: themed('color-outline'), width: 0.6 }),
      },
    ],
    labelRules: [
      {
        dataLayer: 'places',
        filter: (_zoom, { props }) => props.kind === 'town',
        symbolizer: new Padding(
          6,
          new CenteredTextSymbolizer({
            font: `500 12px ${themed('font-sans')}`,
            fill: themed('color-body'),
            stroke: themed('color-surface'),
            width: 1.5,
          }),
        ),
      },
    ],
  }) as unknown as GridLayer;
