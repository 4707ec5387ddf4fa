import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { AccountsModule } from '../accounts/accounts.module';
import { CitiesModule } from '../cities/cities.module';
import { ChangesController } from './changes.controller';
import { FaresController } from './fares.controller';
import { FaresService } from './fares.service';
import { FARE_TABLE_VERSION, FareTableVersionSchema } from './schemas/fare-table.schema';

@Module({
  imports: [
    MongooseModule.forFeature([{ name: FARE_TABLE_VERSION, schema: FareTableVersionSchema }]),
    AccountsModule,
    CitiesModule,
  ],
  controllers: [FaresController, ChangesController],
  providers: [FaresService],
  exports: [FaresService],
})
export class FaresModule {}
