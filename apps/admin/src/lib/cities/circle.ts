import { accept, dropUnseen, refuse, type LatLng, type Outline, type Reader } from '@frp/core';
import { circle } from '@turf/circle';
import { OUTLINES } from '../strings/cities';

const MIN_KM = 0.5;
const MAX_KM = 100;

export const typedRadiusKm: Reader<number> = (input) => {
  const typed = dropUnseen(String(input)).normalize('NFKC').trim();
  const km = Number(/^(\d*\.?\d+)\.? ?(?:kms?)?$/i.exec(typed)?.[1]);
  return km >= MIN_KM && km <= MAX_KM
    ? accept(km)
    : refuse(OUTLINES.radiusUnreadable(MIN_KM, MAX_KM));
};

export const circleAround = ({ lat, lng }: LatLng, radiusKm: number): Outline =>
  circle([lng, lat], radiusKm, { units: 'kilometers' }).geometry;
