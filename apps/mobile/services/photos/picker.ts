import {
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode as Representation,
} from 'expo-image-picker';
import type { OpenPicker } from './picker.types';

export const openPicker: OpenPicker = async () => {
  // The server reads no HEIC. iOS hands over JPEG when asked for the compatible representation,
  // and Android re-encodes only at a quality below 1.
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    quality: 0.8,
    preferredAssetRepresentationMode: Representation.Compatible,
  });
  const [asset] = assets ?? [];
  if (!asset) return undefined;
  const { uri, fileSize: bytes, mimeType = 'image/jpeg' } = asset;
  // React Native's FormData streams a file from this description of it.
  const part = { uri, name: 'photo', type: mimeType } as unknown as Blob;
  return { uri, bytes, mimeType, part };
};
