import { createRequire } from 'node:module';
import type { LatLng, VehicleType } from '@frp/core';
import polyline from '@mapbox/polyline';
import { engineConfig } from './engine-config';

export const ENGINE_PACKAGE = '@valhallajs/valhallajs';

interface Actor {
  route(query: object): Promise<{
    trip: { summary: { length: number; time: number }; legs: [{ shape: string }] };
  }>;
  locate(query: object): Promise<{ edges: unknown[] | null }[]>;
}

interface Valhalla {
  Actor: new (config: object) => Actor;
}

export interface RoadPath {
  distanceM: number;
  freeFlowS: number;
  polyline: string;
}

export type EngineAnswer = RoadPath | 'no_road_near' | 'no_path';

const ENGINE_ERRORS: Record<number, EngineAnswer> = {
  154: 'no_path', // Longer than the configured limit.
  170: 'no_path', // The ends are in regions that no road joins.
  171: 'no_road_near',
  442: 'no_path',
};

/** Leaving out directions and each road's details saves a tenth of a call. */
const LINE_ONLY = {
  directions_type: 'none',
  filters: { action: 'include', attributes: ['shape', 'edge.length'] },
};

const NO_CHARGES = { use_tolls: 0, exclude_tolls: true, exclude_ferries: true };
const FREE_ROADS = { exclude_toll: true, exclude_ferry: true };

/** An exclusion does not apply to the road that a trip starts on, so pins are filtered as well. */
const PROFILES = {
  car: { costing: 'auto', options: NO_CHARGES, filter: FREE_ROADS },
  motorbike: {
    costing: 'motorcycle',
    options: { ...NO_CHARGES, exclude_highways: true },
    filter: { ...FREE_ROADS, max_road_class: 'trunk' },
  },
} as const satisfies Record<VehicleType, object>;

export function engineQuery(points: readonly LatLng[], vehicleType: VehicleType): object {
  const { costing, options, filter } = PROFILES[vehicleType];
  return {
    costing,
    costing_options: { [costing]: options },
    locations: points.map(({ lat, lng }) => ({ lat, lon: lng, search_filter: filter })),
  };
}

/** Throws where the optional package is not installed or has no build for this platform. */
export const loadValhalla = (): Valhalla => createRequire(__filename)(ENGINE_PACKAGE) as Valhalla;

/**
 * Valhalla files its per-thread state under an actor's memory address, so an actor made where a
 * collected one stood would answer from the old graph. None is ever let go.
 */
const actors: Actor[] = [];

/** Valhalla in this process. Its work runs on Node's thread pool. */
export class RoadEngine {
  private readonly actor: Actor;

  constructor(mapDir: string) {
    this.actor = new (loadValhalla().Actor)(engineConfig(mapDir));
    actors.push(this.actor);
  }

  async route(from: LatLng, to: LatLng, vehicleType: VehicleType): Promise<EngineAnswer> {
    try {
      const query = { ...engineQuery([from, to], vehicleType), ...LINE_ONLY };
      const { summary, legs } = (await this.actor.route(query)).trip;
      return {
        distanceM: Math.round(summary.length * 1000),
        freeFlowS: Math.ceil(summary.time),
        polyline: polyline.encode(polyline.decode(legs[0].shape, 6)),
      };
    } catch (error) {
      const answer = ENGINE_ERRORS[(error as { code: number }).code];
      if (answer) return answer;
      throw error;
    }
  }

  async hasRoadNear(point: LatLng, vehicleType: VehicleType): Promise<boolean> {
    const [found] = await this.actor.locate(engineQuery([point], vehicleType));
    return Boolean(found?.edges?.length);
  }
}
