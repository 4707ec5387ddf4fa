export const { UIImagePickerPreferredAssetRepresentationMode } = jest.requireActual(
  'expo-image-picker/build/ImagePicker.types',
);

export const launchImageLibraryAsync = jest.fn(async () => ({ canceled: true, assets: null }));
