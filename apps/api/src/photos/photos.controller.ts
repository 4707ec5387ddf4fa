import { Controller, Get, Header, Param, type StreamableFile } from '@nestjs/common';
import { Public } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { PhotosService } from './photos.service';

@Controller('photos')
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  /** A new photo gets a new address. Caches keep one a week, so an erased photo does not linger. */
  @Get(':id')
  @Public()
  @Header('Cache-Control', 'public, max-age=604800, immutable')
  read(@Param('id', IdPipe) id: string): Promise<StreamableFile> {
    return this.photos.open(id);
  }
}
