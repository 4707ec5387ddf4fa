import 'leaflet/dist/leaflet.css';
import type { City, Outline } from '@frp/core';
import {
  control,
  featureGroup,
  geoJSON,
  map as createMap,
  type Layer,
  type Map,
  type PathOptions,
} from 'leaflet';
import { Minus, Plus } from 'lucide-react';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { OUTLINES } from '@/lib/strings/cities';
import { IconButton } from '../ui/Button';
import { baseMap, themed } from './base-map';

interface OutlineMapProps {
  label: string;
  outline: Outline;
  replaced?: Outline;
  others: City[];
}

const shape = (outline: Outline, colour: string, style: PathOptions): Layer =>
  geoJSON(outline, { interactive: false, style: { color: themed(colour), ...style } });

export default function OutlineMap({
  label,
  outline,
  replaced,
  others,
}: OutlineMapProps): ReactNode {
  const container = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<Map>();

  useEffect(() => {
    const created = createMap(container.current as HTMLElement, {
      zoomControl: false,
      attributionControl: false,
      // The wheel belongs to the page, and a zoom in flight would swallow the next outline's.
      scrollWheelZoom: false,
      zoomAnimation: false,
      maxZoom: 17,
    });
    created.addLayer(baseMap()).addControl(control.scale({ imperial: false }));
    setMap(created);
    return () => void created.remove();
  }, []);

  useEffect(() => {
    if (!map) return;
    const layers = featureGroup(
      others.map((city) =>
        shape(city.outline, 'color-info', { weight: 1.5, opacity: 0.6, fillOpacity: 0.08 }),
      ),
    ).addTo(map);
    return () => void layers.remove();
  }, [map, others]);

  useEffect(() => {
    if (!map) return;
    const layers = featureGroup([
      ...(replaced
        ? [shape(replaced, 'color-strong', { weight: 1.5, dashArray: '5 5', fill: false })]
        : []),
      shape(outline, 'color-brand', { weight: 2.5, fillOpacity: 0.16, className: 'drawn-outline' }),
    ]);
    map.fitBounds(layers.getBounds(), { padding: [12, 12], animate: false }).addLayer(layers);
    return () => void layers.remove();
  }, [map, outline, replaced]);

  return (
    <>
      <div
        ref={container}
        role="application"
        aria-label={label}
        className="isolate size-full bg-page!"
      />
      <div className="absolute top-3 right-3 grid gap-2">
        <IconButton icon={Plus} label={OUTLINES.zoomIn} onClick={() => map?.zoomIn()} />
        <IconButton icon={Minus} label={OUTLINES.zoomOut} onClick={() => map?.zoomOut()} />
      </div>
    </>
  );
}
