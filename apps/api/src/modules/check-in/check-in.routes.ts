import type { Route } from '../../shared/http/route';

export const checkInRoutes: Route[] = [];
