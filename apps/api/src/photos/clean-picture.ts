import { FOOD_WORDS } from '@frp/core';
import sharp from 'sharp';
import { Failure } from '../common/failure';

/** sharp reads more than these, SVG among them, but no camera makes those. */
const PHOTO_FORMATS: readonly string[] = ['jpeg', 'png', 'webp'];

const notAPhoto = (): never => {
  throw Failure.onField('invalid', 'photo', FOOD_WORDS.notAPhoto);
};

/** An upright JPEG within `longestSide` pixels. sharp writes no metadata unless asked to. */
export async function cleanPicture(upload: Buffer, longestSide: number): Promise<Buffer> {
  if (upload.length === 0) notAPhoto();
  // Some phones' cameras write JPEGs that raise a harmless warning.
  const picture = sharp(upload, { autoOrient: true, failOn: 'error' });
  const { format } = await picture.metadata().catch(notAPhoto);
  if (!PHOTO_FORMATS.includes(format)) notAPhoto();
  return picture
    .resize(longestSide, longestSide, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 80, progressive: true })
    .toBuffer()
    .catch(notAPhoto);
}
