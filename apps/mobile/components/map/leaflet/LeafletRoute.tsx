import { layerGroup, polyline as createLine, type Map } from 'leaflet';
import { useEffect } from 'react';
import { colours } from '@/theme';
import { ROUTE_DASH, ROUTE_EDGE_WIDTH, ROUTE_WIDTH, routeLine } from '../routeLine';
import type { MapRoute } from '../types';

export function LeafletRoute({ map, polyline, dashed }: MapRoute & { map: Map }): null {
  useEffect(() => {
    const line = routeLine({ polyline, dashed });
    const stroke = { interactive: false, dashArray: dashed ? ROUTE_DASH : undefined };
    const layers = layerGroup([
      createLine(line, { ...stroke, color: colours.surface, weight: ROUTE_EDGE_WIDTH }),
      createLine(line, { ...stroke, color: colours.primary, weight: ROUTE_WIDTH }),
    ]).addTo(map);
    return () => void layers.remove();
  }, [map, polyline, dashed]);
  return null;
}
