import type { PlaceKind, RoadClass } from '@frp/core';
import {
  CenteredTextSymbolizer,
  CircleSymbolizer,
  GroupSymbolizer,
  LineLabelPlacement,
  LineLabelSymbolizer,
  OffsetTextSymbolizer,
  Padding,
  TextPlacements,
  type Feature,
  type LabelRule,
  type LabelSymbolizer,
} from 'protomaps-leaflet';
import { mapColours as colours } from '@/theme/map';
import { isTrueEnough } from './sketch';

const font = (weight: number, size: number): string =>
  `${weight} ${size}px -apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif`;

const HALO = { stroke: colours.halo, width: 1.5, lineHeight: 1.25, maxLineChars: 16 };

const INKS: Partial<Record<PlaceKind, string>> = {
  station: colours.travelInk,
  airport: colours.travelInk,
  hospital: colours.careInk,
  mall: colours.tradeInk,
  market: colours.tradeInk,
  shop: colours.tradeInk,
  food: colours.tradeInk,
};

const ink = (_zoom: number, feature?: Feature): string =>
  INKS[feature?.props.kind as PlaceKind] ?? colours.landmarkInk;

const places = (wanted: (kind: PlaceKind) => boolean, symbolizer: LabelSymbolizer): LabelRule => ({
  dataLayer: 'places',
  filter: (zoom, { props }) => wanted(props.kind as PlaceKind) && zoom >= Number(props.fromZoom),
  symbolizer,
});

const streets = (kinds: RoadClass[], minzoom: number): LabelRule => ({
  dataLayer: 'roads',
  minzoom,
  filter: (zoom, feature) =>
    kinds.includes(feature.props.kind as RoadClass) && isTrueEnough(zoom, feature),
  symbolizer: new LineLabelSymbolizer({
    font: (zoom: number) => font(500, zoom < 17 ? 11 : 12),
    fill: colours.streetInk,
    stroke: colours.halo,
    width: 3,
    offset: 1,
    position: LineLabelPlacement.Center,
    repeatDistance: 280,
  }),
});

const town = new CenteredTextSymbolizer({
  ...HALO,
  font: (zoom: number) => font(600, zoom < 13 ? 12 : 14),
  fill: colours.townInk,
});

const district = new CenteredTextSymbolizer({
  ...HALO,
  font: font(600, 10.5),
  fill: colours.districtInk,
  textTransform: 'uppercase',
  letterSpacing: 0.6,
  lineHeight: 1.5,
});

const landmark = new GroupSymbolizer([
  new CircleSymbolizer({ radius: 3, fill: ink, stroke: colours.street, width: 1.5 }),
  new OffsetTextSymbolizer({
    ...HALO,
    font: font(500, 11),
    fill: ink,
    offsetY: 6,
    placements: [TextPlacements.S],
  }),
]);

/** Where labels collide, the earlier rule wins. */
export const LABEL_RULES: LabelRule[] = [
  { ...places((kind) => kind === 'town', new Padding(10, town)), maxzoom: 14 },
  streets(['expressway', 'primary'], 13),
  places((kind) => kind === 'district', new Padding(12, district)),
  streets(['secondary'], 14),
  streets(['tertiary'], 15),
  places((kind) => kind !== 'town' && kind !== 'district', new Padding(10, landmark)),
  streets(['street'], 16),
];
