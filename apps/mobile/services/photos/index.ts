import { accept, FOOD_WORDS, LIMITS, refuse, type Reading } from '@frp/core';
import { api } from '../api';
import { openPicker } from './picker';
import type { PickedPhoto } from './picker.types';

const UPLOAD_TIMEOUT_MS = 180_000;

/** What a form will do with its photo when it is saved. */
export type PhotoEdit = PickedPhoto | 'keep' | 'remove';

/** Refuses at once what the server would refuse only after a long upload. */
export async function pickPhoto(): Promise<Reading<PickedPhoto> | undefined> {
  const photo = await openPicker();
  if (!photo) return undefined;
  if (!photo.mimeType.startsWith('image/')) return refuse(FOOD_WORDS.notAPhoto);
  return (photo.bytes ?? 0) > LIMITS.photoBytes ? refuse(FOOD_WORDS.photoTooLarge) : accept(photo);
}

/** Applies an edit to the photo of the store or the item at `path`. */
export async function savePhoto(path: string, edit: PhotoEdit): Promise<void> {
  if (edit === 'keep') return;
  if (edit === 'remove') return api.delete(`${path}/photo`);
  const form = new FormData();
  form.append('photo', edit.part);
  await api.put(`${path}/photo`, form, {
    // Without it, axios labels a phone's form as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
  });
}
