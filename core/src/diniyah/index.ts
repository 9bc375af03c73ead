export * from './api';
export * from './attendance';
export * from './grades';
