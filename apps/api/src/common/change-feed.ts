import type { Model, mongo } from 'mongoose';
import { setTimeout as pause } from 'node:timers/promises';
import { isDatabaseOutage, logFault } from './faults';
import { nativeCollection } from './native-collection';

const REOPEN_AFTER_MS = 250;

/** InvalidResumeToken, ChangeStreamFatalError and ChangeStreamHistoryLost. */
const CANNOT_RESUME: unknown[] = [260, 280, 286];

export interface Follower<T extends mongo.Document> {
  pipeline?: mongo.Document[];
  fullDocument?: 'updateLookup';
  /** Reads the present state: at the start, and whenever the changes since cannot be replayed. */
  load?(): Promise<void>;
  apply(change: mongo.ChangeStreamDocument<T>): void;
}

/**
 * A change stream that outlives failovers and outages. The driver resumes a stream only once;
 * this reopens it from the last change seen for as long as it takes.
 */
export class ChangeFeed<T extends mongo.Document> {
  private from?: mongo.ChangeStreamOptions;
  private stream?: mongo.ChangeStream<T>;
  private stopped = false;

  constructor(
    private readonly model: Model<T>,
    private readonly follower: Follower<T>,
  ) {}

  async start(): Promise<void> {
    await this.startOver();
    void this.run();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.stream?.close();
  }

  /** Takes the time before loading, so that a change during the load is replayed, not missed. */
  private async startOver(): Promise<void> {
    const from = await this.model.db.getClient().withSession(async (session) => {
      await this.model.exists({ _id: '' }).readConcern('majority').session(session);
      // eslint-disable-next-line @typescript-eslint/no-base-to-string -- it is never made into text
      return { startAtOperationTime: session.operationTime };
    });
    await this.follower.load?.();
    this.from = from;
  }

  private async run(): Promise<void> {
    while (!this.stopped) {
      try {
        if (!this.from) await this.startOver();
        if (!this.stopped) await this.follow();
      } catch (error) {
        if (this.stopped) return;
        if (CANNOT_RESUME.includes((error as mongo.MongoError).code)) this.from = undefined;
        if (!isDatabaseOutage(error)) logFault(`following ${this.model.collection.name}`, error);
      }
      await pause(REOPEN_AFTER_MS, undefined, { ref: false });
    }
  }

  private async follow(): Promise<void> {
    const { pipeline = [], fullDocument } = this.follower;
    const stream = nativeCollection(this.model).watch<T>(pipeline, {
      ...this.from,
      ...(fullDocument && { fullDocument }),
    });
    this.stream = stream;
    stream.on('resumeTokenChanged', (startAfter) => (this.from = { startAfter }));
    for await (const change of stream) this.follower.apply(change);
  }
}
