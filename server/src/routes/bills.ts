import type { Route } from './route';

export const billsRoutes: Route[] = [];
