import { ROAD_CLASSES, type BasemapLayer, type RoadClass } from '@frp/core';
import { exp, LineSymbolizer, PolygonSymbolizer, type PaintRule } from 'protomaps-leaflet';
import { mapColours as colours } from '@/theme/map';
import { isTrueEnough } from './sketch';

type Widths = Record<number, number>;

interface RoadLook {
  fill: string;
  edge: string;
  /** In points, by zoom. The road is drawn from the first zoom given. */
  widths: Widths;
}

const STREET = { fill: colours.street, edge: colours.streetEdge };
const ROADS: Record<RoadClass, RoadLook> = {
  expressway: {
    fill: colours.expressway,
    edge: colours.expresswayEdge,
    widths: { 7: 0.6, 12: 2.4, 15: 5, 18: 20 },
  },
  primary: {
    fill: colours.avenue,
    edge: colours.avenueEdge,
    widths: { 8: 0.4, 12: 2.4, 15: 6, 18: 22 },
  },
  secondary: { ...STREET, widths: { 11: 1, 13: 2.6, 15: 5, 18: 20 } },
  tertiary: { ...STREET, widths: { 12: 0.8, 15: 4, 18: 17 } },
  street: { ...STREET, widths: { 13: 0.6, 15: 2.4, 18: 13 } },
  service: { ...STREET, widths: { 15: 0.8, 18: 6 } },
};

const byZoom = (widths: Widths): ((zoom: number) => number) =>
  exp(
    1.6,
    Object.entries(widths).map(([zoom, width]) => [Number(zoom), width]),
  );

const area = (dataLayer: BasemapLayer, fill: string, minzoom = 0): PaintRule => ({
  dataLayer,
  minzoom,
  filter: isTrueEnough,
  symbolizer: new PolygonSymbolizer({ fill }),
});

const line = (
  dataLayer: BasemapLayer,
  color: string,
  width: (zoom: number) => number,
  dash?: number[],
): PaintRule => ({
  dataLayer,
  filter: isTrueEnough,
  symbolizer: new LineSymbolizer({ color, width, dash, lineCap: 'round', lineJoin: 'round' }),
});

function road(kind: RoadClass, part: 'fill' | 'edge'): PaintRule {
  const width = byZoom(ROADS[kind].widths);
  const edge = byZoom({ 12: 0.8, 14: 1, 18: 2 });
  return {
    ...line('roads', ROADS[kind][part], (zoom) => width(zoom) + (part === 'edge' ? edge(zoom) : 0)),
    minzoom: Number(Object.keys(ROADS[kind].widths)[0]),
    filter: (zoom, feature) => feature.props.kind === kind && isTrueEnough(zoom, feature),
  };
}

const minorFirst = [...ROAD_CLASSES].reverse();

export const PAINT_RULES: PaintRule[] = [
  area('sea', colours.water),
  area('land', colours.land),
  area('green', colours.green),
  area('grounds', colours.grounds),
  area('water', colours.water),
  line('rivers', colours.water, byZoom({ 10: 0.8, 15: 2.5, 18: 8 })),
  {
    ...line('rivers', colours.water, byZoom({ 10: 1.2, 16: 30 })),
    filter: (zoom, feature) => !!feature.props.sketch && isTrueEnough(zoom, feature),
  },
  line('grid', colours.graticule, () => 1),
  { ...line('cities', colours.cityEdge, () => 1, [4, 5]), minzoom: 9 },
  area('buildings', colours.building, 16),
  ...minorFirst.map((kind) => road(kind, 'edge')),
  ...minorFirst.map((kind) => road(kind, 'fill')),
  line('rails', colours.rail, byZoom({ 12: 0.8, 18: 2.5 })),
];
