import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import { useEditorListingsQuery } from '@/hooks/editor/use-editor-listings-query';
import { useRecordForm } from '@/hooks/editor/use-record-form';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { fairFormSchema } from '@/libs/editor/fair-form';
import { strings } from '@/libs/i18n/strings';

import { DeleteButton } from '../DeleteButton';
import { EditorLoader } from '../EditorLoader';
import { FormTextField } from '../form/FormTextField';
import { NotEditableScreen } from '../LockedScreens';
import { RecordFormScreen } from '../RecordFormScreen';
import { DateRangeFields } from './DateRangeFields';

const { fair: texts, venue: venueTexts } = strings.editorVenue;

interface FairFormProps {
  title: string;
  venueId: string;
  fair: Schemas['Fair'] | undefined;
}

function FairForm({ title, venueId, fair }: FairFormProps) {
  const { api } = useAppServices();
  const form = useForm({
    resolver: zodResolver(fairFormSchema),
    defaultValues: {
      name: fair?.name ?? '',
      startDate: fair?.startDate ?? '',
      endDate: fair?.endDate ?? '',
    },
  });
  const { save, closeForm, isSaving } = useRecordForm(form, {
    sendRequest: (body, id) =>
      unwrapResponse(
        fair
          ? api.PATCH('/fairs/{id}', { params: { path: { id: fair.id } }, body })
          : api.POST('/fairs', { body: { ...body, id, venueId } }),
      ),
    savedMessage: texts.saved,
  });

  return (
    <RecordFormScreen title={title} control={form.control} isSaving={isSaving} onSave={save}>
      <FormTextField
        control={form.control}
        name="name"
        label={texts.name}
        placeholder={texts.placeholder}
        autoCapitalize="words"
      />
      <DateRangeFields control={form.control} startName="startDate" endName="endDate" />
      <Notice icon="map-outline" message={texts.hint} />
      {fair && (
        <DeleteButton
          label={texts.delete}
          title={venueTexts.deleteTitle(fair.name)}
          message={texts.deleteMessage}
          sendRequest={() =>
            unwrapResponse(api.DELETE('/fairs/{id}', { params: { path: { id: fair.id } } }))
          }
          onDeleted={closeForm}
          messagesByCode={{ fair_in_use: texts.inUse }}
        />
      )}
    </RecordFormScreen>
  );
}

/** `routeId` is an edition's id, or 'new' together with `venueId`. */
export function FairFormScreen({ routeId, venueId }: { routeId: string; venueId?: string }) {
  const query = useEditorListingsQuery();
  const isNew = routeId === 'new';
  const title = isNew ? texts.newTitle : texts.editTitle;
  return (
    <EditorLoader title={title} query={query}>
      {({ venues }) => {
        const fair = venues.flatMap(({ fairs }) => fairs).find(({ id }) => id === routeId);
        // A venue that was created a moment ago is not in the listings yet.
        const fairVenueId = isNew ? venueId : fair?.venueId;
        if (!fairVenueId) return <NotEditableScreen title={title} />;
        return <FairForm key={routeId} title={title} venueId={fairVenueId} fair={fair} />;
      }}
    </EditorLoader>
  );
}
