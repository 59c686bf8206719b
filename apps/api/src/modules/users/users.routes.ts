import type { Route } from '../../shared/http/route';

export const usersRoutes: Route[] = [];
