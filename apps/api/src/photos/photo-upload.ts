import { FOOD_WORDS, LIMITS } from '@frp/core';
import {
  Injectable,
  PayloadTooLargeException,
  UploadedFile,
  type CallHandler,
  type ExecutionContext,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import type { Observable } from 'rxjs';
import { Failure } from '../common/failure';

const photoMissing = (): Failure => Failure.onField('invalid', 'photo', FOOD_WORDS.photoMissing);

/** Reads the form's one file, and says in the product's words why it could not. */
@Injectable()
export class PhotoUpload extends FileInterceptor('photo', {
  limits: { fileSize: LIMITS.photoBytes, files: 1, fields: 0 },
}) {
  override async intercept(
    context: ExecutionContext,
    next: CallHandler,
  ): Promise<Observable<unknown>> {
    try {
      return await super.intercept(context, next);
    } catch (error) {
      if (!(error instanceof PayloadTooLargeException)) throw photoMissing();
      throw Failure.onField('too_large', 'photo', FOOD_WORDS.photoTooLarge);
    }
  }
}

/** The bytes that `PhotoUpload` read. */
export const Photo = (): ParameterDecorator =>
  UploadedFile({
    transform(file: Express.Multer.File | undefined): Buffer {
      if (!file) throw photoMissing();
      return file.buffer;
    },
  });
