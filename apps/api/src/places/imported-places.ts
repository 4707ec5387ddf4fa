import type { LatLng } from '@frp/core';
import { Areas } from './areas';
import { bundledEntries } from './bundled';
import { isSpot } from './entry';
import { writeImported } from './import-files';
import {
  feature,
  settlementEntries,
  spotEntry,
  withoutDuplicates,
  type Feature,
} from './osm/spots';
import { assembleStreets, streetWay, type StreetWay } from './osm/streets';
import { describe, namesIn, ruleFor, type Tags } from './osm/tags';
import { StreetMap } from './street-map';

/** Collects an extract's streets and named places, and writes them into an existing folder. */
export class ImportedPlacesWriter {
  private readonly ways: StreetWay[] = [];
  private readonly features: Feature[] = [];

  constructor(private readonly dir: string) {}

  static wants(tags: Tags): boolean {
    return ruleFor(tags) !== undefined;
  }

  /** Takes a node, as a line of one point, or a way. */
  add({ tags, line }: { tags: Tags; line: readonly LatLng[] }): void {
    const named = describe(tags);
    if (!named || line.length === 0) return;
    if (named.kind === 'street') this.ways.push(streetWay(named, line));
    else this.features.push(feature(named, line, namesIn(tags['addr:street'])[0]));
  }

  /** Gives each its area and writes them. Resolves to how many there are. */
  async finish(): Promise<number> {
    const bundled = bundledEntries();
    const features = withoutDuplicates(this.features);
    const settlements = settlementEntries(
      features.filter((place) => !isSpot(place)),
      bundled,
      new Areas(bundled),
    );
    const areas = new Areas([...bundled, ...settlements]);
    const streets = assembleStreets(this.ways, areas);
    const streetMap = new StreetMap(streets.entries, streets.streetPoints);
    const spots = features.filter(isSpot).map((spot) => spotEntry(spot, areas, streetMap));
    const entries = [...settlements, ...streets.entries, ...spots];
    await writeImported(this.dir, { entries, streetPoints: streets.streetPoints });
    return entries.length;
  }
}
