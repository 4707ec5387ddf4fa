import { createHmac, createSecretKey, randomBytes, type KeyObject } from 'node:crypto';
import type { Connection } from 'mongoose';

/** The one secret of an installation. It is made at first start and kept with the data. */
export class Secret {
  constructor(readonly key: KeyObject) {}

  static async load(connection: Connection): Promise<Secret> {
    const fresh = randomBytes(32).toString('hex');
    const stored = await connection
      .getClient()
      .db()
      .collection<{ _id: string; value: string }>('meta')
      .findOneAndUpdate({ _id: 'secret' }, { $setOnInsert: { value: fresh } }, { upsert: true });
    return new Secret(createSecretKey(stored?.value ?? fresh, 'hex'));
  }

  /** A keyed hash. `purpose` keeps one use's hashes from standing in for another's. */
  digest(purpose: string, value: string): string {
    return createHmac('sha256', this.key).update(`${purpose}:${value}`).digest('base64url');
  }
}
