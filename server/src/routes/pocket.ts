import type { Route } from './route';

export const pocketRoutes: Route[] = [];
