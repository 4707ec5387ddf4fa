import { map as createMap, type Map } from 'leaflet';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { SurfaceProps } from '../types';
import { visibleCentre } from './view';

const MOVING_KEYS = /^(Arrow|[-+=_]$)/;

interface Leaflet {
  container: RefObject<HTMLDivElement | null>;
  map?: Map;
  /** Absent while the map has no room, as on a screen that another covers. */
  size?: { width: number; height: number };
}

/** Makes the map, keeps it the size of its container, and tells its user's moves from ours. */
export function useLeaflet(props: SurfaceProps & { tilesUrl: string }): Leaflet {
  const container = useRef<HTMLDivElement>(null);
  const [state, setState] = useState<Omit<Leaflet, 'container'>>({});
  const latest = useRef(props);
  useEffect(() => void (latest.current = props));

  useEffect(() => {
    const element = container.current;
    if (!element) return;
    const map = createMap(element, {
      zoomControl: false,
      attributionControl: false,
      boxZoom: false,
      minZoom: 5,
      maxZoom: 18,
    });

    const byUser = (): void => latest.current.onUserMove();
    map.on('dragstart dblclick', byUser);
    map.on('keydown', ({ originalEvent }) => MOVING_KEYS.test(originalEvent.key) && byUser());
    element.addEventListener('wheel', byUser, { passive: true });
    element.addEventListener('touchstart', ({ touches }) => touches.length > 1 && byUser(), {
      passive: true,
    });
    map.on('moveend', () => latest.current.onRest(visibleCentre(map, latest.current.padding)));

    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = element;
      if (width === 0 || height === 0) return;
      map.invalidateSize();
      setState({ map, size: { width, height } });
    });
    observer.observe(element);
    return () => {
      observer.disconnect();
      map.remove();
    };
  }, [props.tilesUrl]);

  return { container, ...state };
}
