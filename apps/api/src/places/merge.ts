import { straightLineM, type PlaceKind } from '@frp/core';
import { isSpot, namesOf, type Entry } from './entry';
import { nameKey } from './text/fold';

/** How far apart two records of one place may lie. */
const REACH_M: Partial<Record<PlaceKind, number>> = {
  town: 25_000,
  street: 12_000,
  district: 3_000,
};
const SURE_SPOT_M = 400;
const UNSURE_SPOT_M = 3_000;

/** Kinds that say too little to tell two namesakes apart. */
const isLoose = ({ kind }: Entry): boolean => kind === 'landmark' || kind === 'shop';

function isSamePlace(known: Entry, other: Entry): boolean {
  // A salon may be called Aura too, so a nickname is not enough where the kinds differ.
  const alike =
    known.kind === other.kind ||
    (isSpot(known) &&
      isSpot(other) &&
      (isLoose(known) || isLoose(other)) &&
      nameKey(known.name) === nameKey(other.name));
  const reach = REACH_M[known.kind] ?? (known.provisional ? UNSURE_SPOT_M : SURE_SPOT_M);
  return alike && straightLineM(known, other) <= reach;
}

/**
 * Both lists as one, each place once. `combine` makes one entry of a place that both have; it
 * meets a long road once for each of the road's stretches in `others`.
 */
export function mergeEntries(
  known: readonly Entry[],
  others: readonly Entry[],
  combine: (known: Entry, other: Entry) => Entry,
): Entry[] {
  const byName = new Map<string, Entry[]>();
  for (const entry of known) {
    for (const key of new Set(namesOf(entry).map(nameKey))) {
      byName.set(key, [...(byName.get(key) ?? []), entry]);
    }
  }
  const twins = new Map<Entry, Entry[]>();
  const rest = others.filter((other) => {
    const twin = byName.get(nameKey(other.name))?.find((entry) => isSamePlace(entry, other));
    if (twin) twins.set(twin, [...(twins.get(twin) ?? []), other]);
    return !twin;
  });
  const merged = known.flatMap((entry) => {
    const same = twins
      .get(entry)
      ?.sort((a, b) => straightLineM(entry, a) - straightLineM(entry, b));
    if (!same) return [entry];
    return (entry.kind === 'street' ? same : same.slice(0, 1)).map((twin) => combine(entry, twin));
  });
  return [...merged, ...rest];
}

/** An imported position replaces an unconfirmed one. The place keeps every name it had. */
export function preferImported(bundled: Entry, imported: Entry): Entry {
  const name = bundled.kind === 'street' ? imported.name : bundled.name;
  const town = imported.town ?? bundled.town;
  const kept = bundled.provisional ? { ...imported, name, town, kind: bundled.kind } : bundled;
  const names = new Set([...namesOf(bundled), ...namesOf(imported)]);
  names.delete(kept.name);
  return {
    ...kept,
    // An extract may hold only a short piece of a long road.
    needsPin: kept.needsPin || kept.kind === 'street',
    aliases: [...names],
    chain: bundled.chain ?? imported.chain,
    fame: Math.max(bundled.fame, imported.fame),
  };
}
