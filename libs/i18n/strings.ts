import { account } from './en/account';
import { bookmarks } from './en/bookmarks';
import { common } from './en/common';
import { editorExhibition } from './en/editor-exhibition';
import { editorVenue } from './en/editor-venue';
import { exhibition } from './en/exhibition';
import { formats } from './en/formats';
import { guidance } from './en/guidance';
import { itinerary } from './en/itinerary';
import { location } from './en/location';
import { map } from './en/map';
import { openingHours } from './en/opening-hours';
import { reviews } from './en/reviews';
import { search } from './en/search';
import { settings } from './en/settings';
import { visits } from './en/visits';
import { wall } from './en/wall';

/** All text that users see. */
export const strings = {
  account,
  bookmarks,
  common,
  editorExhibition,
  editorVenue,
  exhibition,
  formats,
  guidance,
  itinerary,
  location,
  map,
  openingHours,
  reviews,
  search,
  settings,
  visits,
  wall,
};
