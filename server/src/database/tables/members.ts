import type { Generated } from 'kysely';

interface UserTable {
  id: Generated<string>;
  /** Trimmed and in lower case. */
  email: string;
  unitsPref: Generated<'auto' | 'metric' | 'imperial'>;
  createdAt: Generated<Date>;
}

interface SessionTable {
  id: Generated<string>;
  userId: string;
  tokenHash: string;
  lastUsedAt: Date;
}

interface VenueEditorTable {
  userId: string;
  venueId: string;
}

interface VisitTable {
  id: Generated<string>;
  userId: string;
  exhibitionId: string;
  arrivedAt: Date;
  lat: number;
  lng: number;
  accuracyM: number;
  /** Set by `hide-review`. It outlives the review, so that a rewritten one is hidden too. */
  reviewHiddenAt: Date | null;
}

interface ReviewTable {
  id: Generated<string>;
  userId: string;
  exhibitionId: string;
  visitId: string;
  thumb: 'up' | 'down';
  text: Generated<string>;
  createdAt: Generated<Date>;
  updatedAt: Generated<Date>;
  /** A hidden review is not listed and not counted in the exhibition's tally. */
  hiddenAt: Date | null;
}

export interface MemberTables {
  users: UserTable;
  sessions: SessionTable;
  venueEditors: VenueEditorTable;
  visits: VisitTable;
  reviews: ReviewTable;
}
