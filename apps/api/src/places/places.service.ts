import type { LabelledPoint, LatLng, Place, PlaceResults } from '@frp/core';
import { Injectable } from '@nestjs/common';
import { existsSync } from 'node:fs';
import { CitiesService } from '../cities/cities.service';
import { Settings } from '../common/settings';
import { Gazetteer } from './gazetteer';
import type { Box } from './point-index';

@Injectable()
export class PlacesService {
  /** Read at start, since indexing a country would stall every request behind the first search. */
  private readonly imported?: Gazetteer;

  constructor(
    { mapDir }: Settings,
    private readonly cities: CitiesService,
  ) {
    if (existsSync(mapDir)) this.imported = Gazetteer.withImport(mapDir);
  }

  private get gazetteer(): Gazetteer {
    return this.imported ?? Gazetteer.bundled();
  }

  search(typed: string, near?: LatLng): PlaceResults {
    return this.gazetteer.search(typed, near);
  }

  async reverse({ lat, lng }: LatLng): Promise<LabelledPoint> {
    const city = await this.cities.cityAt({ lat, lng });
    return { text: this.gazetteer.describe({ lat, lng }), lat, lng, served: city !== undefined };
  }

  /** The names for a map of this box, most important first. */
  labelsWithin(box: Box, zoom: number): Place[] {
    return this.gazetteer.labelsWithin(box, zoom);
  }
}
