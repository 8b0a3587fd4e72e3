import { strings } from '@/libs/i18n/strings';
import { getSizeLabel } from '@/libs/wall/works';

import type { EditorWall, EditorWork } from './types';
import { getWallName } from './wall-form';
import type { WorkFlags } from './work-flags';

const texts = strings.editorExhibition.walls;

/** The line under a work's title: its flag, or else its size. Editors always work in centimetres. */
export function describeWorkStatus(work: EditorWork, flags: WorkFlags): string {
  const flag = flags.get(work.id);
  if (flag) return texts.flags[flag];
  return (work.displayType !== 'unscaled' && getSizeLabel(work, 'metric')) || texts.unscaled;
}

/** Options whose description makes a work searchable by artist, wall and flag. */
export function getWorkOptions(walls: readonly EditorWall[], flags: WorkFlags) {
  return walls.flatMap((wall) =>
    wall.works.map((work) => ({
      value: work.id,
      label: work.title,
      description: [work.artist, getWallName(wall), describeWorkStatus(work, flags)]
        .filter(Boolean)
        .join(' · '),
    })),
  );
}
