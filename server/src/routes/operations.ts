import { api } from '@pondok/core';
import { getApiDescription } from '../controllers/apiDescription';
import { route, type Route } from './route';

export const operationsRoutes: Route[] = [route(api.getApiDescription, getApiDescription)];
