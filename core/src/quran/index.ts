export * from './mushaf';
export * from './passage';
export * from './spans';
export * from './surahSearch';
