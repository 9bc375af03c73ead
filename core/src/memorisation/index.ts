export * from './api';
export * from './bookmark';
export * from './deposit';
export * from './progress';
export * from './standing';
export * from './suggestion';
