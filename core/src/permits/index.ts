export * from './api';
export * from './schemas';
export * from './states';
export * from './times';
