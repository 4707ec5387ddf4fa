import { straightLineM, type LatLng } from '@frp/core';

const CELL_DEGREES = 0.02;
/** Rounded down, so that what is worked out from it is never more than the true distance. */
const METRES_PER_DEGREE = 111_000;
const COLUMNS = 360 / CELL_DEGREES;

export interface Nearest<P> {
  id: string;
  position: P;
  distanceM: number;
}

const cellOf = ({ lat, lng }: LatLng): number =>
  Math.floor((lat + 90) / CELL_DEGREES) * COLUMNS + Math.floor((lng + 180) / CELL_DEGREES);

/** Moving points in cells of about 2 km. A k-d tree would have to be rebuilt at every move. */
export class PositionGrid<P extends LatLng> {
  private readonly cells = new Map<number, Map<string, P>>();
  private readonly cellById = new Map<string, number>();

  set(id: string, position: P): void {
    const key = cellOf(position);
    if (this.cellById.get(id) !== key) this.delete(id);
    this.cellById.set(id, key);
    this.cells.set(key, (this.cells.get(key) ?? new Map<string, P>()).set(id, position));
  }

  delete(id: string): void {
    const key = this.cellById.get(id);
    if (key === undefined) return;
    this.cellById.delete(id);
    const cell = this.cells.get(key);
    cell?.delete(id);
    if (cell?.size === 0) this.cells.delete(key);
  }

  /** Searches ring by ring, and stops once no farther ring can hold anything nearer. */
  nearest(
    to: LatLng,
    withinM: number,
    suits: (id: string, position: P) => boolean,
  ): Nearest<P> | undefined {
    const centre = cellOf(to);
    const cellWidthM =
      CELL_DEGREES * METRES_PER_DEGREE * Math.max(0.1, Math.cos((to.lat * Math.PI) / 180));
    let best: Nearest<P> | undefined;
    for (let ring = 0; (ring - 1) * cellWidthM <= (best?.distanceM ?? withinM); ring++) {
      for (let row = -ring; row <= ring; row++) {
        const stride = Math.abs(row) === ring ? 1 : 2 * ring;
        for (let column = -ring; column <= ring; column += stride) {
          this.cells.get(centre + row * COLUMNS + column)?.forEach((position, id) => {
            const northSouthM = Math.abs(position.lat - to.lat) * METRES_PER_DEGREE;
            if (northSouthM > (best?.distanceM ?? withinM)) return;
            const distanceM = straightLineM(to, position);
            const nearer = best ? distanceM < best.distanceM : distanceM <= withinM;
            if (nearer && suits(id, position)) best = { id, position, distanceM };
          });
        }
      }
    }
    return best;
  }
}
