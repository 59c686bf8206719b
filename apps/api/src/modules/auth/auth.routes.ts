import type { Route } from '../../shared/http/route';

export const authRoutes: Route[] = [];
