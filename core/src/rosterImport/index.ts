export * from './api';
export * from './headings';
