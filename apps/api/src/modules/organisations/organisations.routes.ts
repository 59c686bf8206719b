import { organisationEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import * as controller from './organisations.controller';

export const organisationsRoutes = [route(organisationEndpoints.update, controller.update)];
