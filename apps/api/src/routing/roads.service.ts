import type { LatLng, VehicleType } from '@frp/core';
import { Injectable, Logger } from '@nestjs/common';
import { Failure } from '../common/failure';
import { Coverage } from './coverage';
import { checkGraphFiles } from './graph-files';
import { LiveMap } from './live-map';
import { RoadEngine, type RoadPath } from './road-engine';

function opened<T>(part: T | undefined): T {
  if (part === undefined) throw new Failure('route_unavailable');
  return part;
}

/** Turns the import's coverage and the engine's answers into a path or a refusal. */
@Injectable()
export class RoadsService {
  private readonly logger = new Logger(RoadsService.name);
  private readonly coverage?: Coverage;
  private readonly engine?: RoadEngine;

  constructor(private readonly map: LiveMap) {
    this.coverage = map.open((dir) => Coverage.read(dir));
    this.engine = map.open((dir) => {
      checkGraphFiles(dir);
      return new RoadEngine(dir);
    });
  }

  /** Undefined where the import does not cover an end, or there is no import. */
  async path(from: LatLng, to: LatLng, vehicleType: VehicleType): Promise<RoadPath | undefined> {
    if (!this.map.dir) return undefined;
    const coverage = opened(this.coverage);
    const ends = [from, to];
    let reached = ends.map((end) => coverage.mayReachRoad(end));

    if (reached.every(Boolean)) {
      const engine = opened(this.engine);
      const answer = await this.orUnavailable(engine.route(from, to, vehicleType));
      if (typeof answer === 'object') return answer;
      if (answer === 'no_path' && coverage.isPartedByEdge(from, to)) return undefined;
      if (answer === 'no_path') throw new Failure('no_route');
      reached = await this.orUnavailable(
        Promise.all(ends.map((end) => engine.hasRoadNear(end, vehicleType))),
      );
      if (reached.every(Boolean)) throw new Failure('no_route');
    }

    if (!reached[0] && coverage.isRoadless(from)) throw Failure.onField('off_road', 'pickup');
    if (!reached[1] && coverage.isRoadless(to)) throw Failure.onField('off_road', 'dropoff');
    return undefined;
  }

  isRoadless(point: LatLng): boolean {
    return this.coverage?.isRoadless(point) ?? false;
  }

  private async orUnavailable<T>(work: Promise<T>): Promise<T> {
    try {
      return await work;
    } catch (error) {
      this.logger.error(`The road engine failed. ${String(error)}`);
      throw new Failure('route_unavailable');
    }
  }
}
