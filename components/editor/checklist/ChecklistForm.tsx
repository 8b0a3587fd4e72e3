import { ChipGroup } from '@/components/ui/ChipGroup';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import type { Checklist, ChecklistPreviewState } from '@/hooks/editor/use-checklist-preview';
import { useRecordForm } from '@/hooks/editor/use-record-form';
import type { WallSizeForm } from '@/hooks/editor/use-wall-size-form';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { capacityMessages, getChecklistErrorMessage } from '@/libs/editor/checklist';
import { strings } from '@/libs/i18n/strings';

import { FormNumberField } from '../form/FormNumberField';
import { FormRow } from '../form/FormRow';
import { RecordFormScreen } from '../RecordFormScreen';
import { ChecklistRows } from './ChecklistRows';
import { ChecklistSummary } from './ChecklistSummary';

const texts = strings.editorVenue.checklist;
const unitOptions = (['cm', 'in', 'mm', 'm'] as const).map((value) => ({
  value,
  label: texts.units[value],
}));

interface ChecklistFormProps {
  exhibition: Schemas['EditorExhibition'];
  checklist: Checklist;
  preview: ChecklistPreviewState;
  form: WallSizeForm;
}

export function ChecklistForm({ exhibition, checklist, preview, form }: ChecklistFormProps) {
  const { api } = useAppServices();
  const { rows, unit } = checklist;
  const existingWorkCount = exhibition.walls.flatMap(({ works }) => works).length;
  const { control } = form;
  const { save, isSaving } = useRecordForm(form, {
    sendRequest: (wallSize, id) =>
      unwrapResponse(
        api.POST('/exhibitions/{id}/checklist', {
          params: { path: { id: exhibition.id } },
          body: { ...wallSize, id, works: rows.map(({ work }) => work) },
        }),
      ),
    savedMessage: texts.imported(rows.length),
    errorMapping: {
      messagesByCode: capacityMessages,
      fieldsByCode: { too_many_walls: 'wallWidthCm' },
    },
  });
  const needsUnit = rows.some(({ dimensionsIssue }) => dimensionsIssue === 'unit_missing');

  return (
    <RecordFormScreen
      title={texts.title}
      control={control}
      saveLabel={texts.import(rows.length)}
      isSaving={isSaving || preview.isReading}
      onSave={save}>
      <ChecklistSummary checklist={checklist} onChooseFile={preview.chooseFile} />
      {(needsUnit || unit) && (
        <FieldFrame
          label={texts.unitQuestion}
          error={preview.error ? getChecklistErrorMessage(preview.error) : undefined}>
          <ChipGroup
            label={texts.unitQuestion}
            options={unitOptions}
            value={unit}
            onChange={preview.chooseUnit}
          />
        </FieldFrame>
      )}
      {existingWorkCount > 0 && <Notice message={texts.existingWorks(existingWorkCount)} />}
      <Section label={texts.walls}>
        <FormRow>
          <FormNumberField control={control} name="wallWidthCm" label={texts.wallWidth} />
          <FormNumberField control={control} name="wallHeightCm" label={texts.wallHeight} />
        </FormRow>
      </Section>
      <ChecklistRows rows={rows} />
    </RecordFormScreen>
  );
}
