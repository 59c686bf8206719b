import type { organisationEndpoints } from '@keystand/shared';
import type { Handler } from '../../shared/http/route';
import { updateOrganisation } from './organisations.service';

export const update: Handler<typeof organisationEndpoints.update> = ({ user, body }, context) =>
  updateOrganisation(context, user, body);
