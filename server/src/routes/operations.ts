import type { Route } from './route';

export const operationsRoutes: Route[] = [];
