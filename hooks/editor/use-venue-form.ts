import { zodResolver } from '@hookform/resolvers/zod';
import { useRouter } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useGoBack } from '@/hooks/ui/use-go-back';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { toVenueFormValues, venueFormSchema } from '@/libs/editor/venue-form';
import { strings } from '@/libs/i18n/strings';

import { useRecordForm } from './use-record-form';

const texts = strings.editorVenue.venue;

export type VenueForm = ReturnType<typeof useVenueForm>['form'];

/** Without `venue`, saving creates one. A new fair goes on to its first edition. */
export function useVenueForm(venue: Schemas['Venue'] | undefined) {
  const { api } = useAppServices();
  const router = useRouter();
  const goBack = useGoBack();
  const [defaultValues] = useState(() => toVenueFormValues(venue, Date.now()));
  const form = useForm({ resolver: zodResolver(venueFormSchema), defaultValues });

  const actions = useRecordForm(form, {
    sendRequest: (body, id) =>
      unwrapResponse(
        venue
          ? api.PATCH('/venues/{id}', { params: { path: { id: venue.id } }, body })
          : api.POST('/venues', { body: { ...body, id } }),
      ),
    savedMessage: texts.saved,
    onSaved: (saved) =>
      saved.kind === 'fair' && venue?.kind !== 'fair'
        ? router.replace(`/editor/fairs/new?venueId=${saved.id}`)
        : goBack(),
    errorMapping: {
      messagesByCode: { venue_kind_in_use: texts.kindInUse },
      fieldsByCode: { venue_kind_in_use: 'kind' },
    },
  });
  return { form, ...actions };
}
