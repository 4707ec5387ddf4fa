import {
  COUNTRY,
  ROUTING_WORDS,
  STARTING_SPEEDS,
  secondsAtSpeed,
  straightLineM,
  type City,
  type LatLng,
  type Route,
  type VehicleType,
} from '@frp/core';
import polyline from '@mapbox/polyline';
import { Injectable } from '@nestjs/common';
import { CitiesService } from '../cities/cities.service';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { RoadsService } from './roads.service';
import { isRushHour } from './rush-hour';

/** The median ratio of road distance to the straight line in Metro Manila; Legazpi's is alike. */
const DETOUR = 1.47;

type Traffic = Pick<City, 'speeds' | 'timeZone'>;

/** Roads run on past a city's edge. A trip from there has a route, though it cannot be booked. */
const BEYOND_THE_CITIES: Traffic = { speeds: STARTING_SPEEDS, timeZone: COUNTRY.timeZone };

@Injectable()
export class RouteService {
  constructor(
    private readonly cities: CitiesService,
    private readonly roads: RoadsService,
    private readonly clock: Clock,
  ) {}

  /** Over imported roads where they cover both ends, and otherwise an estimate within one city. */
  async route(from: LatLng, to: LatLng, vehicleType: VehicleType): Promise<Route> {
    const path = await this.roads.path(from, to, vehicleType);
    if (!path) return this.estimate(from, to, vehicleType);
    const city = (await this.cities.cityAt(from)) ?? BEYOND_THE_CITIES;
    const { distanceM, freeFlowS } = path;
    const durationS = Math.max(freeFlowS, this.typicalSeconds(city, vehicleType, distanceM));
    return { distanceM, durationS, source: 'roads', polyline: path.polyline };
  }

  /** The city whose rates and speeds a pickup gets. Refuses one in the water or outside them all. */
  async servingCity(pickup: LatLng): Promise<City> {
    const city = await this.cities.cityAt(pickup);
    if (city) return city;
    throw Failure.onField(this.roads.isRoadless(pickup) ? 'off_road' : 'not_served', 'pickup');
  }

  typicalSeconds(city: Traffic, vehicleType: VehicleType, metres: number): number {
    const { usualKmh, rushKmh } = city.speeds[vehicleType];
    return secondsAtSpeed(metres, isRushHour(this.clock.now(), city.timeZone) ? rushKmh : usualKmh);
  }

  estimateM(from: LatLng, to: LatLng): number {
    return Math.round(straightLineM(from, to) * DETOUR);
  }

  private async estimate(from: LatLng, to: LatLng, vehicleType: VehicleType): Promise<Route> {
    const city = await this.servingCity(from);
    if (!(await this.cities.contains(city.id, to))) {
      throw Failure.onField('not_served', 'dropoff', ROUTING_WORDS.dropoffOutside(city.name));
    }
    const distanceM = this.estimateM(from, to);
    return {
      distanceM,
      durationS: this.typicalSeconds(city, vehicleType, distanceM),
      source: 'estimate',
      polyline: polyline.encode([from, to].map(({ lat, lng }) => [lat, lng])),
    };
  }
}
