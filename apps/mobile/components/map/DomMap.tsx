'use dom';

import type { DOMProps } from 'expo/dom';
import type { ReactElement } from 'react';
import LeafletMap, { type LeafletMapProps } from './leaflet/LeafletMap';

export default function DomMap(props: LeafletMapProps & { dom?: DOMProps }): ReactElement {
  return <LeafletMap {...props} />;
}
