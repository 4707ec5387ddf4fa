import { findOutline, LIMITS, refuse, type FoundOutline, type Reading } from '@frp/core';
import { OUTLINES } from '../strings/cities';

/** What people bring in place of GeoJSON, by how it starts. */
const OTHER_FORMATS: [RegExp, string][] = [
  [/^$/, OUTLINES.fileEmpty],
  [/^</, OUTLINES.isXml],
  [/^PK/, OUTLINES.isZip],
  [/^(SRID=\d+;)?(MULTI)?POLYGON/i, OUTLINES.isWkt],
  [/^\ufffd|\0/, OUTLINES.notUtf8],
];

export function readOutlineText(text: string): Reading<FoundOutline> {
  // Trimming also drops a byte-order mark that came along with a paste.
  const json = text.trim();
  try {
    return findOutline(JSON.parse(json));
  } catch (error) {
    const known = OTHER_FORMATS.find(([start]) => start.test(json));
    return refuse(known?.[1] ?? OUTLINES.notJson((error as Error).message));
  }
}

/** Indented exports are several times the size of the outline that is sent. */
const MAX_FILE_BYTES = 4 * LIMITS.outlineBodyBytes;

export async function readOutlineFile(file: Blob): Promise<Reading<FoundOutline>> {
  if (file.size > MAX_FILE_BYTES) return refuse(OUTLINES.fileTooLarge(MAX_FILE_BYTES));
  return file.text().then(readOutlineText, () => refuse(OUTLINES.fileUnreadable));
}
