import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import type { Schemas } from '@/libs/api/types';
import { wallSizeSchema } from '@/libs/editor/checklist';
import { formatDecimal } from '@/libs/editor/decimals';
import { DEFAULT_WALL_SIZE } from '@/libs/editor/wall-form';

export type WallSizeForm = ReturnType<typeof useWallSizeForm>;

/** The size of the walls that a checklist import adds. It starts as that of the last wall. */
export function useWallSizeForm({ walls }: Schemas['EditorExhibition']) {
  const { widthCm, heightCm } = walls.at(-1) ?? DEFAULT_WALL_SIZE;
  return useForm({
    resolver: zodResolver(wallSizeSchema),
    defaultValues: { wallWidthCm: formatDecimal(widthCm), wallHeightCm: formatDecimal(heightCm) },
  });
}
