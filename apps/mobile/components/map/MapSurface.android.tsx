import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import DomMap from './DomMap';
import { NativeMap } from './NativeMap';
import { TILES_URL } from './tilesUrl';
import type { SurfaceProps } from './types';

const WEB_VIEW = {
  containerStyle: StyleSheet.absoluteFillObject,
  overScrollMode: 'never',
  nestedScrollEnabled: true,
} as const;

/** Google's map crashes a build that has no key, so such a build draws our own in a web view. */
export function MapSurface(props: SurfaceProps): ReactElement {
  if (Constants.expoConfig?.extra?.googleMaps) return <NativeMap {...props} />;
  return <DomMap {...props} tilesUrl={TILES_URL} dom={WEB_VIEW} />;
}
