import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useEditorListingsQuery } from '@/hooks/editor/use-editor-listings-query';
import { useFairsQuery } from '@/hooks/editor/use-fairs-query';
import { useRecordForm } from '@/hooks/editor/use-record-form';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { boothFormSchema } from '@/libs/editor/fair-form';
import { toFairOption, toVenueOption } from '@/libs/editor/listings';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { FormSelectField } from '../form/FormSelectField';
import { FormTextField } from '../form/FormTextField';
import { RecordFormScreen } from '../RecordFormScreen';

const texts = strings.editorVenue.booth;

function BoothForm({
  fairs,
  venues,
}: {
  fairs: Schemas['Fair'][];
  venues: Schemas['EditorVenue'][];
}) {
  const { api } = useAppServices();
  const galleries = venues.filter(({ kind, parentFairId }) => kind !== 'fair' && !parentFairId);
  const findGallery = (galleryId: string) => galleries.find(({ id }) => id === galleryId);
  const form = useForm({
    resolver: zodResolver(boothFormSchema),
    defaultValues: {
      parentFairId: '',
      galleryId: galleries[0]?.id ?? '',
      name: galleries[0]?.name ?? '',
      address: '',
    },
  });
  const { control } = form;
  const { save, isSaving } = useRecordForm(form, {
    sendRequest({ galleryId, ...fields }, id) {
      const kind = findGallery(galleryId)?.kind ?? 'gallery';
      return unwrapResponse(api.POST('/venues', { body: { ...fields, id, kind } }));
    },
    savedMessage: texts.saved,
  });

  return (
    <RecordFormScreen
      title={texts.title}
      control={control}
      saveLabel={texts.add}
      isSaving={isSaving}
      onSave={save}>
      <FormSelectField
        control={control}
        name="parentFairId"
        label={texts.fair}
        options={fairs.map(toFairOption)}
      />
      {galleries.length > 1 && (
        <FormSelectField
          control={control}
          name="galleryId"
          label={texts.gallery}
          options={galleries.map(toVenueOption)}
          onChange={(id) =>
            form.setValue('name', findGallery(id)?.name ?? '', { shouldValidate: true })
          }
        />
      )}
      <FormTextField control={control} name="name" label={texts.name} autoCapitalize="words" />
      <FormTextField
        control={control}
        name="address"
        label={texts.address}
        placeholder={texts.addressPlaceholder}
        autoCorrect={false}
      />
      <Notice icon="flag-outline" message={texts.hint} />
    </RecordFormScreen>
  );
}

function NoFairsScreen() {
  const action = { label: texts.backToListings, onPress: useGoBack() };
  return (
    <ScrollScreen title={texts.title}>
      <EmptyState
        icon="flag-outline"
        title={texts.noFairsTitle}
        message={texts.noFairs}
        action={action}
      />
    </ScrollScreen>
  );
}

export function BoothFormScreen() {
  const listingsQuery = useEditorListingsQuery();
  const fairsQuery = useFairsQuery();
  return (
    <EditorLoader title={texts.title} query={listingsQuery}>
      {({ venues }) => (
        <EditorLoader title={texts.title} query={fairsQuery}>
          {(fairs) =>
            fairs.length > 0 ? <BoothForm fairs={fairs} venues={venues} /> : <NoFairsScreen />
          }
        </EditorLoader>
      )}
    </EditorLoader>
  );
}
