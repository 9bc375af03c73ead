import type { Route } from './route';

export const permitsRoutes: Route[] = [];
