import { waitFor } from '@testing-library/react-native';

import { EXHIBITION_ID, VENUE_ID } from '../../support/fixtures';
import { buildVenuePin } from '../../support/map-fixtures';
import { failTemporarily, renderMemberApp } from '../../support/member-app';
import { buildViewport } from '../../support/render-map';
import { buildVisitWrite } from '../../support/visit-fixtures';

const visitedPin = buildVenuePin();
const otherPin = buildVenuePin({ id: 'other', lat: visitedPin.lat + 0.003 });

it.each([
  [
    'that the server lists',
    { api: { 'GET /me/visited-ids': { exhibitionIds: [EXHIBITION_ID], venueIds: [VENUE_ID] } } },
  ],
  [
    'that is still queued',
    { api: { 'POST /visits': failTemporarily }, queuedWrites: [buildVisitWrite()] },
  ],
])('marks only the pin of a visit %s', async (_name, options) => {
  const app = await renderMemberApp('/', {
    ...options,
    api: { 'GET /venues': buildViewport(visitedPin, otherPin), ...options.api },
  });
  const { map } = app.adapters;
  const getImagesById = () =>
    Object.fromEntries(
      map.getFeatures('pins').map(({ properties }) => [properties?.id, properties?.image]),
    );

  await map.layOut();

  await waitFor(() =>
    expect(getImagesById()).toEqual({ [VENUE_ID]: 'venue-visited', other: 'venue' }),
  );
});
