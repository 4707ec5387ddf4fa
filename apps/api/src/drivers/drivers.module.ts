import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { AccountsModule } from '../accounts/accounts.module';
import { DriverFeeds } from './driver-feeds';
import { DriverMap } from './driver-map';
import { DriversController } from './drivers.controller';
import { DriversService } from './drivers.service';
import { PositionLog } from './position-log';
import { DriverRecord, DriverSchema } from './schemas/driver.schema';
import { PingBatch, PingBatchSchema } from './schemas/ping-batch.schema';

@Module({
  imports: [
    AccountsModule,
    MongooseModule.forFeature([
      { name: DriverRecord.name, schema: DriverSchema },
      { name: PingBatch.name, schema: PingBatchSchema },
    ]),
  ],
  controllers: [DriversController],
  providers: [DriverFeeds, DriverMap, DriversService, PositionLog],
  exports: [DriverMap, DriversService, PositionLog],
})
export class DriversModule {}
