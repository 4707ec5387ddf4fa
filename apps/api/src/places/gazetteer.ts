import { PLACE_WORDS, straightLineM, type LatLng, type Place, type PlaceResults } from '@frp/core';
import { bundledEntries } from './bundled';
import { toPlace, type Entry } from './entry';
import { readImported } from './import-files';
import { Labels } from './labels';
import { mergeEntries, preferImported } from './merge';
import type { Box } from './point-index';
import { Describer } from './reverse';
import { NameSearch } from './search/name-search';
import { StreetMap } from './street-map';
import { parseQuery, termsOf } from './text/query';

const RESULTS = 10;
/** How many streets of each name are tried for a junction. */
const STREETS_TRIED = 12;
const SAME_JUNCTION_M = 200;

let bundledGazetteer: Gazetteer | undefined;

/** Everything known about places, ready to search, describe and draw. */
export class Gazetteer {
  private readonly names: NameSearch;
  private readonly streets: StreetMap;
  private readonly describer: Describer;
  private readonly labels: Labels;

  constructor(entries: readonly Entry[], streetPoints: Float32Array = new Float32Array()) {
    this.names = new NameSearch(entries);
    this.streets = new StreetMap(entries, streetPoints);
    this.describer = new Describer(entries, this.streets);
    this.labels = new Labels(entries);
  }

  /** The bundled places alone. One serves the whole process, since nothing in it changes. */
  static bundled(): Gazetteer {
    return (bundledGazetteer ??= new Gazetteer(bundledEntries()));
  }

  static withImport(dir: string): Gazetteer {
    const { entries, streetPoints } = readImported(dir);
    return new Gazetteer(mergeEntries(bundledEntries(), entries, preferImported), streetPoints);
  }

  search(typed: string, near?: LatLng): PlaceResults {
    const { place, streets, note } = parseQuery(typed);
    const terms = termsOf(place);
    const junctions = streets ? this.junctions(streets, near) : [];
    const items = [...junctions, ...this.names.find(terms, near).map(toPlace)].slice(0, RESULTS);
    if (items.length > 0) return { items, note };
    // The driver still needs whatever could not be found, and the customer shows where it is.
    const partly = this.names.findInPart(terms, near).slice(0, RESULTS);
    return {
      items: partly.map((entry) => ({ ...toPlace(entry), needsPin: true })),
      note: partly.length > 0 ? typed : note,
    };
  }

  describe(at: LatLng): string {
    return this.describer.describe(at);
  }

  labelsWithin(box: Box, zoom: number): Place[] {
    return this.labels.within(box, zoom).map(toPlace);
  }

  private junctions(names: [string, string], near?: LatLng): Place[] {
    const [firsts = [], seconds = []] = names.map((name) =>
      this.names
        .find(termsOf(name), near)
        .filter(({ points }) => points)
        .slice(0, STREETS_TRIED),
    );
    const found = firsts.flatMap((street) =>
      this.streets.junctions(street, seconds).map(({ other, at }): Place => ({
        name: PLACE_WORDS.junction(street.name, other.name),
        area: this.describer.areaAt(at),
        kind: 'street',
        ...at,
        needsPin: false,
      })),
    );
    // A junction on a town's border is met once from each side.
    return found.filter(
      (place, at) =>
        found.findIndex((other) => straightLineM(place, other) < SAME_JUNCTION_M) === at,
    );
  }
}
