export type DiniyahTables = object;
