import { useImperativeHandle } from 'react';
import { View } from 'react-native';

/** What the app asked the phone's map to show. */
export const nativeCamera = { fitToCoordinates: jest.fn(), animateToRegion: jest.fn() };

export default function MapView({ ref, ...props }) {
  useImperativeHandle(ref, () => nativeCamera);
  return <View testID="native-map" {...props} />;
}

export const Marker = (props) => <View testID="native-marker" {...props} />;
export const Polyline = (props) => <View testID="native-line" {...props} />;
