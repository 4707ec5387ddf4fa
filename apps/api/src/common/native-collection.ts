import type { Model, mongo } from 'mongoose';

/** The driver's own collection behind a model, for paths too hot for Mongoose's casting. */
export const nativeCollection = <T extends mongo.Document>(model: Model<T>): mongo.Collection<T> =>
  model.db.getClient().db(model.db.name).collection<T>(model.collection.name);
