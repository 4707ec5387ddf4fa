import type { DynamicModule } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import type { ConnectOptions } from 'mongoose';

/** Every write is a majority write, and an outage shows within seconds rather than half a minute. */
export const CONNECTION: ConnectOptions = {
  writeConcern: { w: 'majority' },
  serverSelectionTimeoutMS: 2000,
  heartbeatFrequencyMS: 1000,
  connectTimeoutMS: 4000,
  bufferCommands: false,
};

export const databaseModule = (uri: string): DynamicModule =>
  MongooseModule.forRoot(uri, { ...CONNECTION, retryAttempts: 5, retryDelay: 1000 });
