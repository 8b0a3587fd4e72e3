export type CityTables = object;
