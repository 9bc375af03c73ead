import type { Route } from './route';

export const rosterImportRoutes: Route[] = [];
