import { divIcon, marker as createMarker, type Map } from 'leaflet';
import { useEffect, useState, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { isMoving, Pin, PIN_SIZE } from '../Pin';
import type { MapMarker } from '../types';
import { useGlide } from '../useGlide';

export function LeafletMarker({ map, marker }: { map: Map; marker: MapMarker }): ReactElement {
  const moves = isMoving(marker);
  const { lat, lng } = useGlide(marker, moves);
  const [html] = useState(() => document.createElement('div'));
  const [layer] = useState(() =>
    createMarker([lat, lng], {
      icon: divIcon({ html, className: '', iconSize: [PIN_SIZE, PIN_SIZE] }),
      interactive: false,
      keyboard: false,
      zIndexOffset: moves ? 1000 : 0,
    }),
  );

  useEffect(() => {
    layer.addTo(map);
    return () => void layer.remove();
  }, [layer, map]);
  useEffect(() => void layer.setLatLng([lat, lng]), [layer, lat, lng]);

  return createPortal(<Pin kind={marker.kind} heading={marker.heading} />, html);
}
