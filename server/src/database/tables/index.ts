import type { AuthTables } from './auth.js';
import type { CityTables } from './cities.js';
import type { ListingTables } from './listings.js';
import type { MemberTables } from './members.js';
import type { ReviewReportTables } from './review-reports.js';
import type { StreetTables } from './streets.js';

export type Tables = ListingTables &
  MemberTables &
  AuthTables &
  CityTables &
  StreetTables &
  ReviewReportTables;
