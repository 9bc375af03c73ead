export type OperationsTables = object;
