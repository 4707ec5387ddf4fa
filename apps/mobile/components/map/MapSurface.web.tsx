import { lazy, Suspense, type ReactElement } from 'react';
import { TILES_URL } from './tilesUrl';
import type { SurfaceProps } from './types';

// Booking works without a map, so a download that fails leaves it blank and the screen standing.
const LeafletMap = lazy(() =>
  import('./leaflet/LeafletMap').catch(() => ({ default: (): ReactElement => <></> })),
);

export function MapSurface(props: SurfaceProps): ReactElement {
  return (
    <Suspense>
      <LeafletMap {...props} tilesUrl={TILES_URL} />
    </Suspense>
  );
}
