export type PermitsTables = object;
