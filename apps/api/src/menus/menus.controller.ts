import { Controller, Get, Param, Res } from '@nestjs/common';
import type { Response } from 'express';
import { Access, Caller, type Principal } from '../common/access';
import { IdPipe } from '../common/id.pipe';
import { MenusService } from './menus.service';

@Controller('restaurants/:id/menu')
export class MenusController {
  constructor(private readonly menus: MenusService) {}

  @Get()
  @Access()
  async read(
    @Caller() caller: Principal,
    @Param('id', IdPipe) id: string,
    @Res() response: Response,
  ): Promise<void> {
    response.type('json').send(await this.menus.json(id, caller));
  }
}
