import { map as createMap, type Map } from 'leaflet';
import { useEffect, useRef, useState, type RefObject } from 'react';
import type { SurfaceProps } from '../types';
import { baseLayer } from './baseLayer';
import { repad, visibleCentre } from './view';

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
  const adjusting = useRef(false);

  /** A change of layout moves the map too, but is nobody's choice of a spot. */
  const adjust = (change: () => void): void => {
    adjusting.current = true;
    change();
    adjusting.current = false;
  };

  useEffect(() => {
    const { map } = state;
    const before = latest.current.padding;
    latest.current = props;
    const changed = before.top !== props.padding.top || before.bottom !== props.padding.bottom;
    if (map && changed && !props.following) adjust(() => repad(map, before, props.padding));
  });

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
    baseLayer(props.tilesUrl).addTo(map);

    const byUser = (): void => latest.current.onUserMove();
    map.on('dragstart dblclick', byUser);
    map.on('keydown', ({ originalEvent }) => MOVING_KEYS.test(originalEvent.key) && byUser());
    element.addEventListener('wheel', byUser, { passive: true });
    element.addEventListener('touchstart', ({ touches }) => touches.length > 1 && byUser(), {
      passive: true,
    });
    map.on('moveend', () => {
      if (!adjusting.current) latest.current.onRest(visibleCentre(map, latest.current.padding));
    });

    const observer = new ResizeObserver(() => {
      const { clientWidth: width, clientHeight: height } = element;
      if (width === 0 || height === 0) return;
      adjust(() => map.invalidateSize());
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
