import { useState } from 'react';

import { Button } from '@/components/ui/Button';
import type { EditorWall } from '@/libs/editor/types';
import type { WorkFlags } from '@/libs/editor/work-flags';
import { getWorkOptions } from '@/libs/editor/work-status';
import { strings } from '@/libs/i18n/strings';

import { OptionPicker } from '../form/OptionPicker';

/** With fewer works, they are quicker to find on their walls. */
const MIN_WORK_COUNT = 11;
const texts = strings.editorExhibition.walls;

interface WorkFinderProps {
  walls: readonly EditorWall[];
  flags: WorkFlags;
  onWorkPress: (workId: string) => void;
}

/** Buttons that search all works of a large exhibition, or its flagged works. */
export function WorkFinder({ walls, flags, onWorkPress }: WorkFinderProps) {
  const [filter, setFilter] = useState<'all' | 'flagged' | null>(null);
  if (walls.flatMap((wall) => wall.works).length < MIN_WORK_COUNT) return null;

  const titles = { all: texts.findWork, flagged: texts.flagged(flags.size) };
  return (
    <>
      <Button size="small" icon="search" label={titles.all} onPress={() => setFilter('all')} />
      {flags.size > 0 && (
        <Button
          size="small"
          icon="alert-circle"
          label={titles.flagged}
          onPress={() => setFilter('flagged')}
        />
      )}
      {filter && (
        <OptionPicker
          title={titles[filter]}
          options={getWorkOptions(walls, flags).filter(
            ({ value }) => filter === 'all' || flags.has(value),
          )}
          onSelect={onWorkPress}
          onClose={() => setFilter(null)}
        />
      )}
    </>
  );
}
