import type { Route } from './route';

export const recapsRoutes: Route[] = [];
