import {
  ACCOUNT_WORDS,
  INPUT_WORDS,
  isPosition,
  LIMITS,
  type Address,
  type AddressChangePayload,
  type AddressPayload,
} from '@frp/core';
import { Injectable } from '@nestjs/common';
import { InjectModel } from '@nestjs/mongoose';
import { Model } from 'mongoose';
import { Failure } from '../common/failure';
import { AddressRecord, toAddress } from './schemas/address.schema';

function checkPosition({ lat, lng }: AddressChangePayload): void {
  if (lat === undefined && lng === undefined) return;
  if (lat === undefined || lng === undefined || !isPosition({ lat, lng })) {
    throw Failure.onField('invalid', lng === undefined ? 'lng' : 'lat', INPUT_WORDS.notPosition);
  }
}

@Injectable()
export class AddressesService {
  constructor(@InjectModel(AddressRecord.name) private readonly addresses: Model<AddressRecord>) {}

  async list(userId: string): Promise<Address[]> {
    return (await this.addresses.find({ userId }).sort({ _id: 1 }).lean()).map(toAddress);
  }

  /** Saving the very same address again, as a repeated request does, gives the first. */
  async add(userId: string, address: AddressPayload): Promise<Address> {
    checkPosition(address);
    const same = await this.addresses.findOne({ userId, ...address }).lean();
    if (same) return toAddress(same);
    if ((await this.addresses.countDocuments({ userId })) >= LIMITS.savedAddresses) {
      throw Failure.onField('invalid', 'label', ACCOUNT_WORDS.tooManyAddresses);
    }
    return toAddress(await this.addresses.create({ userId, ...address }));
  }

  async change(userId: string, id: string, changes: AddressChangePayload): Promise<Address> {
    checkPosition(changes);
    const record = await this.addresses
      .findOneAndUpdate({ _id: id, userId }, { ...changes }, { new: true })
      .lean();
    if (!record) throw new Failure('not_found');
    return toAddress(record);
  }

  async remove(userId: string, id: string): Promise<void> {
    const { deletedCount } = await this.addresses.deleteOne({ _id: id, userId });
    if (deletedCount === 0) throw new Failure('not_found');
  }

  async erase(userId: string): Promise<void> {
    await this.addresses.deleteMany({ userId });
  }
}
