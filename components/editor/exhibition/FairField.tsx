import { useWatch } from 'react-hook-form';

import { Notice } from '@/components/ui/Notice';
import type { ExhibitionFormState } from '@/hooks/editor/use-exhibition-form';
import { useFairsQuery } from '@/hooks/editor/use-fairs-query';
import type { Schemas } from '@/libs/api/types';
import { listSelectableFairs } from '@/libs/editor/exhibition-form';
import { toFairOption } from '@/libs/editor/listings';
import type { EditorVenue } from '@/libs/editor/types';
import { strings } from '@/libs/i18n/strings';

import { FormSelectField } from '../form/FormSelectField';

const texts = strings.editorExhibition.fair;

interface FairFieldProps {
  form: ExhibitionFormState['form'];
  venue: EditorVenue;
  savedFair: Schemas['Fair'] | null;
}

export function FairField({ form, venue, savedFair }: FairFieldProps) {
  const { data: openFairs, isError, refetch } = useFairsQuery();
  const { control } = form;
  const fairId = useWatch({ control, name: 'fairId' });
  if (venue.parentFair) return <Notice message={texts.booth(venue.parentFair.name)} />;

  const options = listSelectableFairs(venue, openFairs ?? [], savedFair).map(toFairOption);
  if (venue.kind === 'fair') {
    return (
      <FormSelectField
        control={control}
        name="fairId"
        label={texts.editionLabel}
        options={options}
      />
    );
  }

  return (
    <>
      <FormSelectField
        control={control}
        name="fairId"
        label={texts.label}
        hint={fairId ? texts.hintWith : texts.hintWithout}
        options={[{ value: '', label: texts.none }, ...options]}
      />
      {isError && !openFairs && (
        <Notice
          tone="warning"
          message={texts.loadFailed}
          actions={[{ label: strings.common.retry, onPress: () => void refetch() }]}
        />
      )}
    </>
  );
}
