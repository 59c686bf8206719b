import { streamEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './stream.controller';

export const streamRoutes = [route(streamEndpoints.site, controller.open)];
