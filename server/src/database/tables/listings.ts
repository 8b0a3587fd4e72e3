import type { Generated, GeneratedAlways } from 'kysely';

interface ImageTable {
  /** The last segment of the image's URL, `/media/<name>`. */
  name: string;
  width: number;
  height: number;
  /** The dominant colour as lower-case `#rrggbb`. */
  color: string;
  createdAt: Generated<Date>;
}

interface VenueTable {
  id: Generated<string>;
  name: string;
  kind: 'gallery' | 'art_space' | 'museum' | 'fair';
  lat: number;
  lng: number;
  address: Generated<string>;
  city: Generated<string>;
  countryCode: string;
  /** The IANA name from `findTimeZone`. */
  timeZone: string;
  /** As the editor typed it. */
  openingHours: Generated<string>;
  parentFairId: string | null;
  /** The OpenStreetMap element of an imported venue, such as `node/123`. */
  osmId: string | null;
  createdAt: Generated<Date>;
  /** A deleted venue keeps its row, for the visits to its exhibitions. */
  deletedAt: Date | null;
}

/** Triggers on `venues`, `fairs` and `exhibitions` maintain this table. */
interface VenueRevisionTable {
  venueId: GeneratedAlways<string>;
  revision: GeneratedAlways<number>;
}

interface FairTable {
  id: Generated<string>;
  venueId: string;
  name: string;
  startDate: string;
  endDate: string;
}

interface ExhibitionTable {
  id: Generated<string>;
  venueId: string;
  fairId: string | null;
  title: string;
  text: Generated<string>;
  /** Null means `workArtistNames`. */
  artistNames: string | null;
  /** Null means `firstWorkImageName`. */
  coverImageName: string | null;
  /** Triggers on `works` and `walls` maintain this and `firstWorkImageName`. */
  workArtistNames: GeneratedAlways<string>;
  firstWorkImageName: GeneratedAlways<string | null>;
  /** `YYYY-MM-DD` in the venue's time zone, like `endDate`. Both days are included. */
  startDate: string;
  endDate: string;
  status: Generated<'draft' | 'published' | 'archived'>;
  /** A trigger on `reviews` maintains both counts. */
  thumbsUp: GeneratedAlways<number>;
  thumbsDown: GeneratedAlways<number>;
  createdAt: Generated<Date>;
  /** A deleted exhibition keeps its row, for its visits and hidden reviews. */
  deletedAt: Date | null;
}

interface WallTable {
  id: Generated<string>;
  exhibitionId: string;
  order: number;
  widthCm: number;
  heightCm: number;
}

interface WorkTable {
  id: Generated<string>;
  wallId: string;
  artist: Generated<string>;
  title: string;
  year: number | null;
  medium: Generated<string>;
  displayType: Generated<'wall' | 'floor' | 'unscaled'>;
  widthCm: number | null;
  heightCm: number | null;
  imageName: string | null;
  xCm: Generated<number>;
  yCm: Generated<number>;
  createdAt: Generated<Date>;
}

export interface ListingTables {
  images: ImageTable;
  venues: VenueTable;
  venueRevisions: VenueRevisionTable;
  fairs: FairTable;
  exhibitions: ExhibitionTable;
  walls: WallTable;
  works: WorkTable;
}
