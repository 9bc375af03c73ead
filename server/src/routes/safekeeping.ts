import type { Route } from './route';

export const safekeepingRoutes: Route[] = [];
