import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { Injectable, StreamableFile, type OnModuleInit } from '@nestjs/common';
import { InjectConnection } from '@nestjs/mongoose';
import { Connection, mongo } from 'mongoose';
import { Failure } from '../common/failure';
import { cleanPicture } from './clean-picture';

const BUCKET = 'photos';
const URL_PREFIX = '/api/photos/';

/** Enough for a phone's full width, and for a dish row's thumbnail, at three pixels a point. */
const LONGEST_SIDE = { store: 1200, item: 480 } as const;

export interface Upload {
  ownerId: string;
  use: keyof typeof LONGEST_SIDE;
  bytes: Buffer;
}

/** Points a record at a photo, or at none, and gives the address that it held before. */
export type Attach = (photoUrl: string | null) => Promise<string | null>;

@Injectable()
export class PhotosService implements OnModuleInit {
  private readonly db: mongo.Db;
  private readonly bucket: mongo.GridFSBucket;

  constructor(@InjectConnection() connection: Connection) {
    this.db = connection.getClient().db(connection.name);
    this.bucket = new mongo.GridFSBucket(this.db, { bucketName: BUCKET });
  }

  async onModuleInit(): Promise<void> {
    await this.db.collection(`${BUCKET}.files`).createIndex({ 'metadata.ownerId': 1 });
  }

  /** Keeps the upload, if there is one, in place of whatever `attach` held. */
  async replace(upload: Upload | null, attach: Attach): Promise<void> {
    const url = upload && (await this.add(upload));
    const before = await attach(url).catch(async (error: unknown) => {
      // After any other error the record may hold the new photo after all.
      if (error instanceof Failure) await this.remove([url]);
      throw error;
    });
    // A write that was retried can find its own photo already attached.
    if (before !== url) await this.remove([before]);
  }

  async open(id: string): Promise<StreamableFile> {
    const file = await this.bucket.find({ _id: new mongo.ObjectId(id) }).next();
    if (!file) throw new Failure('not_found');
    const { _id, length } = file;
    return new StreamableFile(this.bucket.openDownloadStream(_id), { type: 'image/jpeg', length });
  }

  async remove(urls: (string | null)[]): Promise<void> {
    const ids = urls.flatMap((url) =>
      url ? new mongo.ObjectId(url.slice(URL_PREFIX.length)) : [],
    );
    await this.removeWhere({ _id: { $in: ids } });
  }

  /** Also takes any photo that a crash left attached to nothing. */
  erase(ownerId: string): Promise<void> {
    return this.removeWhere({ 'metadata.ownerId': ownerId });
  }

  private async add({ ownerId, use, bytes }: Upload): Promise<string> {
    const picture = await cleanPicture(bytes, LONGEST_SIDE[use]);
    const file = this.bucket.openUploadStream(use, { metadata: { ownerId } });
    await pipeline(Readable.from(picture), file);
    return `${URL_PREFIX}${file.id.toHexString()}`;
  }

  private async removeWhere(filter: mongo.Filter<mongo.GridFSFile>): Promise<void> {
    for (const { _id } of await this.bucket.find(filter).toArray()) await this.bucket.delete(_id);
  }
}
