import type { Route } from '../../shared/http/route';

export const bankRoutes: Route[] = [];
