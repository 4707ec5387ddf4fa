import { createConnection, type Connection } from 'mongoose';
import { OperatorError } from '../common/operator-error';
import { CONNECTION } from './connection';

/** Raise this, with a migration from the last value, whenever stored documents change shape. */
export const STORED_FORMAT = 1;

async function connect(uri: string): Promise<Connection> {
  try {
    return await createConnection(uri, {
      ...CONNECTION,
      serverSelectionTimeoutMS: 10_000,
    }).asPromise();
  } catch (error) {
    const reason = (error as Error).message;
    throw new OperatorError(`The database cannot be reached (${reason}); check MONGODB_URI.`);
  }
}

/** Stamps a new database, and refuses one that this release cannot use before touching it. */
export async function checkDatabase(uri: string): Promise<void> {
  const connection = await connect(uri);
  try {
    const hello = await connection.getClient().db().admin().command({ hello: 1 });
    if (!hello.setName && hello.msg !== 'isdbgrid') {
      throw new OperatorError(
        'MONGODB_URI must name a replica set: start mongod with --replSet and run rs.initiate().',
      );
    }
    const stamp = await connection
      .getClient()
      .db()
      .collection<{ _id: string; version: number }>('meta')
      .findOneAndUpdate(
        { _id: 'format' },
        { $setOnInsert: { version: STORED_FORMAT } },
        { upsert: true, returnDocument: 'after' },
      );
    if (stamp && stamp.version > STORED_FORMAT) {
      throw new OperatorError(
        `This data has format ${stamp.version}, but this release reads only format ${STORED_FORMAT}: run a newer release.`,
      );
    }
  } finally {
    await connection.close();
  }
}
