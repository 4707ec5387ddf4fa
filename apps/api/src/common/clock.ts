import { Injectable } from '@nestjs/common';

/** The time that expiries and deadlines go by. Tests replace it. */
@Injectable()
export class Clock {
  now(): Date {
    return new Date();
  }

  /** The time `seconds` from now; a negative number looks back. */
  after(seconds: number): Date {
    return new Date(this.now().getTime() + seconds * 1000);
  }
}
