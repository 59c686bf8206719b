import { taxEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './tax.controller';

export const taxRoutes = [
  route(taxEndpoints.nameBuyer, controller.putBuyer),
  route(taxEndpoints.register, controller.exportRegister),
];
