export type EditingTables = object;
