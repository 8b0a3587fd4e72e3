import { useEditorListingsQuery } from '@/hooks/editor/use-editor-listings-query';
import { useVenueForm } from '@/hooks/editor/use-venue-form';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { describeVenueDeletion } from '@/libs/editor/listings';
import { VENUE_KINDS } from '@/libs/editor/venue-form';
import { strings } from '@/libs/i18n/strings';

import { DeleteButton } from '../DeleteButton';
import { EditorLoader } from '../EditorLoader';
import { FormChoiceField } from '../form/FormChoiceField';
import { FormTextField } from '../form/FormTextField';
import { NotEditableScreen } from '../LockedScreens';
import { RecordFormScreen } from '../RecordFormScreen';
import { AddressFields } from './AddressFields';
import { EditionList } from './EditionList';
import { EntranceFields } from './EntranceFields';
import { HoursFields } from './HoursFields';

const { venue: texts, kinds, fair: fairTexts } = strings.editorVenue;

interface VenueFormProps {
  title: string;
  venue: Schemas['EditorVenue'] | undefined;
  listings: Schemas['EditorListings'];
}

function VenueForm({ title, venue, listings }: VenueFormProps) {
  const { api } = useAppServices();
  const { form, save, closeForm, isSaving } = useVenueForm(venue);
  const { control } = form;
  const isBooth = Boolean(venue?.parentFairId);
  const kindOptions = VENUE_KINDS.filter((kind) => kind !== 'fair' || !isBooth).map((kind) => ({
    value: kind,
    label: kinds[kind],
  }));

  return (
    <RecordFormScreen
      title={isBooth ? texts.editBoothTitle : title}
      control={control}
      isSaving={isSaving}
      onSave={save}>
      <FormTextField control={control} name="name" label={texts.name} autoCapitalize="words" />
      <FormChoiceField control={control} name="kind" label={texts.kind} options={kindOptions} />
      {venue?.kind === 'fair' && <EditionList venue={venue} />}
      <EntranceFields form={form} nearbyVenue={listings.venues[0]} />
      <AddressFields form={form} isBooth={isBooth} />
      <HoursFields form={form} />
      {venue && (
        <DeleteButton
          label={texts.delete}
          title={texts.deleteTitle(venue.name)}
          message={describeVenueDeletion(venue, listings)}
          sendRequest={() =>
            unwrapResponse(api.DELETE('/venues/{id}', { params: { path: { id: venue.id } } }))
          }
          onDeleted={closeForm}
          messagesByCode={{ fair_in_use: fairTexts.inUse }}
        />
      )}
    </RecordFormScreen>
  );
}

/** `routeId` is a venue's id or 'new'. */
export function VenueFormScreen({ routeId }: { routeId: string }) {
  const query = useEditorListingsQuery();
  const isNew = routeId === 'new';
  const title = isNew ? texts.newTitle : texts.editTitle;
  return (
    <EditorLoader title={title} query={query}>
      {(listings) => {
        const venue = listings.venues.find(({ id }) => id === routeId);
        if (!venue && !isNew) return <NotEditableScreen title={title} />;
        return <VenueForm key={routeId} title={title} venue={venue} listings={listings} />;
      }}
    </EditorLoader>
  );
}
