import { setTimeout as sleep } from 'node:timers/promises';

/**
 * Runs one batch at a time, and gathers whatever arrives meanwhile into the next. A quiet server
 * waits for nothing, and a busy one makes fewer, larger trips to the database.
 */
export class Batches<Item, Outcome = void> {
  private gathering?: { items: Item[]; outcome: Promise<Outcome> };
  private free: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly run: (items: Item[]) => Promise<Outcome>,
    private readonly restMs = 0,
  ) {}

  /** Settles with the batch that `item` joins. */
  add(item: Item): Promise<Outcome> {
    this.gathering ??= this.next();
    this.gathering.items.push(item);
    return this.gathering.outcome;
  }

  private next(): { items: Item[]; outcome: Promise<Outcome> } {
    const items: Item[] = [];
    const outcome = this.free.then(() => {
      this.gathering = undefined;
      return this.run(items);
    });
    const rest = (): unknown => this.restMs > 0 && sleep(this.restMs);
    this.free = outcome.then(rest, rest);
    return { items, outcome };
  }
}

/** Looks rows up by id, with one query for all who ask at once. Each query starts after its askers. */
export function batchedLookup<Row>(
  read: (ids: string[]) => Promise<Row[]>,
  idOf: (row: Row) => string,
): (id: string) => Promise<Row | undefined> {
  const reads = new Batches<string, Map<string, Row>>(
    async (ids) => new Map((await read(ids)).map((row) => [idOf(row), row])),
  );
  return async (id) => (await reads.add(id)).get(id);
}
