import { registerAppLinkRoutes } from './auth/app-links.routes.js';
import { registerAuthRoutes } from './auth/auth.routes.js';
import { registerChecklistRoutes } from './checklists/checklists.routes.js';
import { registerCityRoutes } from './cities/cities.routes.js';
import type { Dependencies } from './dependencies.js';
import { registerExhibitionEditingRoutes } from './exhibitions/exhibitions-editing.routes.js';
import { registerExhibitionRoutes } from './exhibitions/exhibitions.routes.js';
import { registerFairEditingRoutes } from './fairs/fairs-editing.routes.js';
import { registerFairRoutes } from './fairs/fairs.routes.js';
import { registerHealthRoutes } from './health/health.routes.js';
import { type Api, createEmptyApi } from './http/register-endpoint.js';
import { registerItineraryRoutes } from './itineraries/itineraries.routes.js';
import { registerMediaRoutes } from './media/media.routes.js';
import { registerChallengeRoutes } from './mfa/challenges.routes.js';
import { registerMfaRoutes } from './mfa/mfa.routes.js';
import { registerOpeningHoursRoutes } from './opening-hours/opening-hours.routes.js';
import { registerReviewRoutes } from './reviews/reviews.routes.js';
import { registerRoutingRoutes } from './routing/routing.routes.js';
import { registerTileRoutes } from './tiles/tiles.routes.js';
import { registerUserRoutes } from './users/users.routes.js';
import { registerVenueEditingRoutes } from './venues/venues-editing.routes.js';
import { registerVenueRoutes } from './venues/venues.routes.js';
import { registerVisitRoutes } from './visits/visits.routes.js';
import { registerWallEditingRoutes } from './works/walls-editing.routes.js';
import { registerWorkEditingRoutes } from './works/works-editing.routes.js';

const routeRegistrars: ((api: Api, dependencies: Dependencies) => void)[] = [
  // Express tries routes in this order, and most requests are for tiles.
  registerTileRoutes,
  registerHealthRoutes,
  registerVenueRoutes,
  registerFairRoutes,
  registerExhibitionRoutes,
  registerOpeningHoursRoutes,
  registerAuthRoutes,
  registerAppLinkRoutes,
  registerChallengeRoutes,
  registerMfaRoutes,
  registerUserRoutes,
  registerCityRoutes,
  registerRoutingRoutes,
  registerItineraryRoutes,
  registerMediaRoutes,
  registerVisitRoutes,
  registerReviewRoutes,
  registerVenueEditingRoutes,
  registerFairEditingRoutes,
  registerExhibitionEditingRoutes,
  registerWallEditingRoutes,
  registerWorkEditingRoutes,
  registerChecklistRoutes,
];

/** Registers every endpoint. Registration does no I/O, so openapi.json needs no database. */
export function createApi(dependencies: Dependencies): Api {
  const api = createEmptyApi(dependencies);
  for (const registerRoutes of routeRegistrars) registerRoutes(api, dependencies);
  return api;
}
