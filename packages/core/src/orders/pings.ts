import type { LatLng } from '../basics/geo';
import { LIMITS } from '../basics/limits';
import * as rule from '../input';
import { accept, Field, refuse, type Reader } from '../input';
import type { FieldErrors } from '../basics/failures';

/** A ping as the server keeps it. The phone's `at` is dropped, since its clock may be wrong. */
export interface Fix extends LatLng {
  heading: number;
  ageMs: number;
}

// Phones report a heading of -1 while standing still.
const degrees = rule.number(-360, 360);
const age = rule.number(0, 10 ** 12);

export const driverPing: Reader<Fix, FieldErrors> = (input) => {
  const spot = rule.position(input);
  if (!spot.ok) return refuse({ lat: spot.error, lng: spot.error });
  const fields = input as Record<string, unknown>;
  const heading = degrees(fields.heading ?? 0);
  if (!heading.ok) return refuse({ heading: heading.error });
  const ageMs = age(fields.ageMs ?? 0);
  if (!ageMs.ok) return refuse({ ageMs: ageMs.error });
  return accept({ ...spot.value, heading: Math.max(0, heading.value), ageMs: ageMs.value });
};

export class PingsPayload {
  @Field(rule.listOf(driverPing, 1, LIMITS.pingsPerBatch)) pings!: Fix[];
}
