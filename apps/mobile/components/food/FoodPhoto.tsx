import type { ReactElement } from 'react';
import { Image, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon } from '@/components/ui';
import { serverUrl } from '@/services/config';
import { colours, radius } from '@/theme';

interface FoodPhotoProps {
  /** A path on the server. */
  photoUrl: string | null | undefined;
  /** A photo on this device, shown in place of the server's. */
  localUri?: string;
  shape: 'cover' | 'thumb';
  faded?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Decorative. The mark beneath shows while the photo loads, when it fails, and when there is none. */
export function FoodPhoto({
  photoUrl,
  localUri,
  shape,
  faded,
  style,
}: FoodPhotoProps): ReactElement {
  const uri = localUri ?? (photoUrl && serverUrl(photoUrl));
  return (
    <View aria-hidden style={[styles.frame, styles[shape], faded && styles.faded, style]}>
      <Icon name={shape === 'cover' ? 'storefront' : 'restaurant'} size={32} colour="primary" />
      {!!uri && <Image source={{ uri }} resizeMode="cover" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colours.primaryTint,
  },
  cover: { height: 160 },
  thumb: { width: 80, height: 80, borderRadius: radius.thumb },
  faded: { opacity: 0.5, filter: 'grayscale(1)' },
});
