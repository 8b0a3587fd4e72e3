export type StreetTables = object;
