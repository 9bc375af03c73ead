export type SafekeepingTables = object;
