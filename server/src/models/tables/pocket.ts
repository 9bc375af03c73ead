export type PocketTables = object;
