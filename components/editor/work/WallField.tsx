import { useWatch, type Control } from 'react-hook-form';

import type { WorkFormOptions } from '@/hooks/editor/use-work-form';
import { findWallWithSpace } from '@/libs/editor/wall-assignment';
import { getWallName, getWallOptions } from '@/libs/editor/wall-form';
import { parseWorkShape, type WorkFormOutput, type WorkFormValues } from '@/libs/editor/work-form';
import { strings } from '@/libs/i18n/strings';

import { FormSelectField } from '../form/FormSelectField';

const texts = strings.editorExhibition.work.wall;

interface WallFieldProps extends WorkFormOptions {
  control: Control<WorkFormValues, unknown, WorkFormOutput>;
}

/** Renders nothing while there is no choice to make. */
export function WallField({ control, exhibition: { walls }, work, startWallId }: WallFieldProps) {
  const wallId = useWatch({ control, name: 'wallId' });
  const shape = useWatch({ control, compute: parseWorkShape });
  const options = [
    ...(work ? [] : [{ value: '', label: texts.automatic }]),
    ...getWallOptions(walls),
  ];
  if (options.length < 2) return null;

  const wall = findWallWithSpace(walls, startWallId, shape);
  const automaticHint = wall ? texts.existingHint(getWallName(wall)) : texts.newHint;
  return (
    <FormSelectField
      control={control}
      name="wallId"
      label={texts.label}
      hint={wallId ? undefined : automaticHint}
      options={options}
    />
  );
}
