import { compareElements, type OsmElement } from './elements';
import type { Extract } from './extract';

/** The extracts as one sorted stream. Where they overlap, the first one named wins. */
export function* mergedElements(extracts: readonly Extract[]): Generator<OsmElement, void> {
  const streams = extracts.map((extract) => extract.elements());
  try {
    const heads = streams.map((stream) => ({ stream, next: stream.next().value || undefined }));
    let last: OsmElement | undefined;
    for (;;) {
      const head = heads.reduce((least, other) =>
        other.next && (!least.next || compareElements(other.next, least.next) < 0) ? other : least,
      );
      if (!head.next) return;
      if (!last || compareElements(last, head.next) !== 0) yield (last = head.next);
      head.next = head.stream.next().value || undefined;
    }
  } finally {
    for (const stream of streams) stream.return();
  }
}
