import { privateLinkEndpoints } from '@keystand/shared';
import { route } from '../../shared/http/route';
import { controllerFor } from './private-links.controller';

export const privateLinksRoutes = (['employeeLink', 'lobbyLink', 'tenantLink'] as const).flatMap((kind) => {
  const { read, issue, end } = privateLinkEndpoints[kind];
  const controller = controllerFor(kind);
  return [route(read, controller.read), route(issue, controller.issue), route(end, controller.end)];
});
