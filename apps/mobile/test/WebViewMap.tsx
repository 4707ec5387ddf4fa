import { View } from 'react-native';

/** Stands in for the web view that holds our own map on Android, and keeps what it was given. */
export default function WebViewMap(props) {
  return <View testID="web-view-map" aria-label={props.label} {...props} />;
}
