import type { LatLng } from '@frp/core';
import { Areas } from './areas';
import { bundledEntries } from './bundled';
import { writeImported } from './import-files';
import { toldApart, withAreas, withTowns } from './osm/addresses';
import { feature, withoutDuplicates, type Feature } from './osm/features';
import { assembleStreets, streetWay, type StreetWay } from './osm/streets';
import { describe, ruleFor, type Tags } from './osm/tags';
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
    else this.features.push(feature(named, line, tags));
  }

  /** Gives each its area and writes them. Resolves to how many there are. */
  async finish(): Promise<number> {
    const bundled = bundledEntries();
    const places = withTowns(withoutDuplicates(this.features), bundled, new Areas(bundled));
    const areas = new Areas([...bundled, ...places]);
    const streets = assembleStreets(this.ways, areas);
    const streetMap = new StreetMap(streets.entries, streets.streetPoints);
    const entries = [...streets.entries, ...toldApart(withAreas(places, areas, streetMap))];
    await writeImported(this.dir, { entries, streetPoints: streets.streetPoints });
    return entries.length;
  }
}
