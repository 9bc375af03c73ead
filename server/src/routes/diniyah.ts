import type { Route } from './route';

export const diniyahRoutes: Route[] = [];
