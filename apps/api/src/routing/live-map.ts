import { Injectable, Logger } from '@nestjs/common';
import { Settings } from '../common/settings';
import { MapVersions } from './map-versions';

/** The import that was live when the server started. */
@Injectable()
export class LiveMap {
  /** Absent when nothing has been imported. */
  readonly dir?: string;
  private readonly logger = new Logger(LiveMap.name);

  constructor({ mapDir }: Settings) {
    this.dir = new MapVersions(mapDir).holdLive();
  }

  /** A damaged part is logged and left out, so that the rest of the server still starts. */
  open<T>(load: (dir: string) => T): T | undefined {
    try {
      return this.dir === undefined ? undefined : load(this.dir);
    } catch (error) {
      this.logger.error(`Part of the imported map cannot be used. ${String(error)}`);
      return undefined;
    }
  }
}
