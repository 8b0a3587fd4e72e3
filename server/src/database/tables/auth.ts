export type AuthTables = object;
