import type { Route } from '../../shared/http/route';

export const reviewRoutes: Route[] = [];
