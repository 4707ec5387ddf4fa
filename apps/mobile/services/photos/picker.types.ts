export interface PickedPhoto {
  /** Shows the photo before it is sent. */
  uri: string;
  bytes: number | undefined;
  mimeType: string;
  /** What this platform's `FormData` takes as a file. */
  part: Blob;
}

/** Gives nothing when the picker is closed without a choice. */
export type OpenPicker = () => Promise<PickedPhoto | undefined>;
