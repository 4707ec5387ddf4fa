import { Module } from '@nestjs/common';
import { MongooseModule } from '@nestjs/mongoose';
import { PhotosModule } from '../photos/photos.module';
import { RestaurantsModule } from '../restaurants/restaurants.module';
import { MenuShelf } from './menu-shelf';
import { MenusController } from './menus.controller';
import { MenusService } from './menus.service';
import { OwnMenuController } from './own-menu.controller';
import { MenuRecord, MenuSchema } from './schemas/menu.schema';

@Module({
  imports: [
    MongooseModule.forFeature([{ name: MenuRecord.name, schema: MenuSchema }]),
    PhotosModule,
    RestaurantsModule,
  ],
  controllers: [MenusController, OwnMenuController],
  providers: [MenuShelf, MenusService],
  exports: [MenusService],
})
export class MenusModule {}
