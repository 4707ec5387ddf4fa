import {
  ACCOUNT_WORDS,
  mobile as readMobile,
  plate as readPlate,
  type FieldErrors,
  type Page,
  type ProfilePayload,
  type Role,
  type SearchPageQuery,
  type User,
  type UserStatus,
} from '@frp/core';
import { Injectable } from '@nestjs/common';
import { EventEmitter2 } from '@nestjs/event-emitter';
import { InjectModel } from '@nestjs/mongoose';
import { Model, type FilterQuery, type UpdateQuery } from 'mongoose';
import { Clock } from '../common/clock';
import { Failure } from '../common/failure';
import { isDuplicateKey } from '../common/faults';
import { containing, olderThan, pageOf, rowsToRead } from '../common/paging';
import { ACCOUNT_CHANGED } from './account-events';
import { toUser, UserRecord } from './schemas/user.schema';

export type NewAccount = Pick<
  UserRecord,
  'role' | 'name' | 'mobile' | 'email' | 'passwordHash' | 'vehicleType' | 'plate'
>;

export interface Credentials {
  user: User;
  passwordHash?: string;
}

const NOT_BEING_DELETED = { status: { $ne: 'deletion_requested' } };

/** Finds people by name, e-mail, or a mobile number or plate typed in any of the usual ways. */
function matchingText(q: string): FilterQuery<UserRecord> {
  const [mobile, plate] = [readMobile(q), readPlate(q)];
  return {
    $or: [
      { name: containing(q) },
      { email: containing(q) },
      { mobile: mobile.ok ? mobile.value : containing(q.replace(/^0|[\s-]/g, '')) },
      { plate: containing(plate.ok ? plate.value : q) },
    ],
  };
}

@Injectable()
export class AccountsService {
  constructor(
    @InjectModel(UserRecord.name) private readonly users: Model<UserRecord>,
    private readonly events: EventEmitter2,
    private readonly clock: Clock,
  ) {}

  async create(account: NewAccount): Promise<User> {
    const needsApproval = account.role === 'driver' || account.role === 'restaurant';
    const status = needsApproval ? 'pending' : 'active';
    const record = await this.users
      .create({ ...account, status, createdAt: this.clock.now() })
      .catch((error: unknown) => this.refuseTaken(error, account));
    return toUser(record);
  }

  async get(id: string): Promise<User> {
    const record = await this.users.findById(id).lean();
    if (!record) throw new Failure('not_found');
    return toUser(record);
  }

  async getMany(ids: string[]): Promise<User[]> {
    return (await this.users.find({ _id: { $in: ids } }).lean()).map(toUser);
  }

  /** `login` is a mobile number or an e-mail address, in its stored form. */
  async credentials(login: string): Promise<Credentials | undefined> {
    const field = login.includes('@') ? 'email' : 'mobile';
    const record = await this.users.findOne({ [field]: login }).lean();
    return record ? { user: toUser(record), passwordHash: record.passwordHash } : undefined;
  }

  async list(
    { role, status, ids }: { role?: Role; status?: UserStatus; ids?: string[] },
    query: SearchPageQuery,
  ): Promise<Page<User>> {
    const rows = await this.users
      .find({
        $and: [
          olderThan(query),
          role ? { role } : {},
          status ? { status } : {},
          ids ? { _id: { $in: ids } } : {},
          query.q ? matchingText(query.q) : {},
        ],
      })
      .sort({ _id: -1 })
      .limit(rowsToRead(query))
      .lean();
    return pageOf(rows, query, toUser);
  }

  async updateProfile(
    id: string,
    { vehicleType, plate, ...contact }: ProfilePayload,
  ): Promise<User> {
    const before = await this.get(id);
    const vehicle = {
      vehicleType: vehicleType ?? before.vehicleType,
      plate: plate ?? before.plate,
    };
    const needsApproval =
      before.role === 'driver' &&
      (vehicle.vehicleType !== before.vehicleType || vehicle.plate !== before.plate);
    const changes = needsApproval ? { ...contact, ...vehicle, status: 'pending' } : contact;
    return this.change(id, { status: { $in: ['active', 'pending'] } }, { $set: changes }).catch(
      (error: unknown) => this.refuseTaken(error, contact, id),
    );
  }

  async setPasswordHash(id: string, passwordHash: string): Promise<void> {
    await this.users.updateOne({ _id: id, ...NOT_BEING_DELETED }, { passwordHash });
  }

  approve(id: string): Promise<User> {
    return this.change(id, NOT_BEING_DELETED, { status: 'active', $unset: { windingDown: 1 } });
  }

  suspend(id: string): Promise<User> {
    return this.change(id, NOT_BEING_DELETED, { status: 'suspended', windingDown: true });
  }

  requestDeletion(id: string): Promise<User> {
    const deletionRequestedAt = this.clock.now();
    const update = { status: 'deletion_requested', windingDown: true, deletionRequestedAt };
    return this.change(id, NOT_BEING_DELETED, update);
  }

  async windingDown(): Promise<User[]> {
    return (await this.users.find({ windingDown: true }).lean()).map(toUser);
  }

  async woundDown({ id, status }: User): Promise<void> {
    await this.users.updateOne({ _id: id, status }, { $unset: { windingDown: 1 } });
  }

  /** Leaves only the role and the dates, and frees the mobile number and e-mail for a new account. */
  async erase(id: string): Promise<void> {
    await this.users.updateOne(
      { _id: id, status: 'deletion_requested' },
      {
        $set: { name: ACCOUNT_WORDS.deletedName, erasedAt: this.clock.now() },
        $unset: { mobile: 1, email: 1, passwordHash: 1, plate: 1 },
      },
    );
  }

  private async change(
    id: string,
    condition: FilterQuery<UserRecord>,
    update: UpdateQuery<UserRecord>,
  ): Promise<User> {
    const record = await this.users
      .findOneAndUpdate({ _id: id, ...condition }, update, { new: true })
      .lean();
    if (!record) {
      await this.get(id);
      throw new Failure('wrong_state', { message: ACCOUNT_WORDS.closed });
    }
    const user = toUser(record);
    await this.events.emitAsync(ACCOUNT_CHANGED, user);
    return user;
  }

  /** The index stops at the first clash; the form should hear of both. */
  private async refuseTaken(
    error: unknown,
    { mobile, email }: { mobile?: string; email?: string },
    ownId?: string,
  ): Promise<never> {
    if (!isDuplicateKey(error)) throw error;
    const taken = async (login?: string): Promise<boolean> => {
      const holder = login ? await this.credentials(login) : undefined;
      return holder !== undefined && holder.user.id !== ownId;
    };
    const fields: FieldErrors = {};
    if (await taken(mobile)) fields.mobile = ACCOUNT_WORDS.mobileTaken;
    if (await taken(email)) fields.email = ACCOUNT_WORDS.emailTaken;
    throw new Failure('invalid', { fields });
  }
}
