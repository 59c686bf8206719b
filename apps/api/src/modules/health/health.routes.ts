import type { Route } from '../../shared/http/route';

export const healthRoutes: Route[] = [];
