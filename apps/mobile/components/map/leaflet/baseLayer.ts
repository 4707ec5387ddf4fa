import { BASEMAP_MAX_ZOOM } from '@frp/core';
// protomaps-leaflet builds on the global that importing Leaflet sets.
import 'leaflet';
import type { GridLayer } from 'leaflet';
import { leafletLayer } from 'protomaps-leaflet';
import { LABEL_RULES } from './labelRules';
import { PAINT_RULES } from './paintRules';

export const baseLayer = (url: string): GridLayer =>
  leafletLayer({
    url,
    maxDataZoom: BASEMAP_MAX_ZOOM,
    paintRules: PAINT_RULES,
    labelRules: LABEL_RULES,
    noWrap: true,
  }) as unknown as GridLayer;
