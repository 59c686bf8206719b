import { photoEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './photos.controller';

export const photosRoutes = [
  route(photoEndpoints.add, controller.add),
  route(photoEndpoints.read, controller.read),
];
