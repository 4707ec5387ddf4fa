import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { AccountsController } from './accounts.controller';
import { AccountsService } from './accounts.service';
import { AddressesService } from './addresses.service';
import { AddressRecord, AddressSchema } from './schemas/address.schema';
import { UserRecord, UserSchema } from './schemas/user.schema';

@Module({
  imports: [
    MongooseModule.forFeature([
      { name: UserRecord.name, schema: UserSchema },
      { name: AddressRecord.name, schema: AddressSchema },
    ]),
  ],
  controllers: [AccountsController],
  providers: [AccountsService, AddressesService],
  exports: [AccountsService, AddressesService],
})
export class AccountsModule {}
