import { TileAddress } from '@frp/core';
import { Controller, Get, Param, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Public } from '../common/access';
import { Failure } from '../common/failure';
import { BasemapService } from './basemap.service';

@Controller('basemap')
export class BasemapController {
  constructor(private readonly basemap: BasemapService) {}

  @Get(':z/:x/:y')
  @Public()
  async tile(@Param() { x, y, z }: TileAddress, @Res() response: Response): Promise<void> {
    if (Math.max(x, y) >= 2 ** z) throw new Failure('not_found');
    const bytes = await this.basemap.tile([x, y, z]);
    response
      .set({
        'Content-Type': 'application/vnd.mapbox-vector-tile',
        'Content-Encoding': 'gzip',
        'Cache-Control': 'public, max-age=3600',
      })
      .send(bytes);
  }
}
