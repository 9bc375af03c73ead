export type BillsTables = object;
