import type { OpenPicker } from './picker.types';

/**
 * In a browser, expo-image-picker never settles when given a file that is no picture, and it cannot
 * name the types to accept, which is what makes an iPhone convert its HEIC photos.
 */
export const openPicker: OpenPicker = () =>
  new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/jpeg,image/png,image/webp';
    input.hidden = true;
    input.onchange = input.oncancel = () => {
      const file = input.files?.[0];
      input.remove();
      resolve(
        file && {
          uri: URL.createObjectURL(file),
          bytes: file.size,
          mimeType: file.type,
          part: file,
        },
      );
    };
    // Safari drops the events of an input that is not in the page.
    document.body.append(input);
    input.click();
  });
