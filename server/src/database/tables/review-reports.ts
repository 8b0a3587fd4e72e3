export type ReviewReportTables = object;
