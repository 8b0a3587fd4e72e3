import { WallEmptyState } from '@/components/wall/WallEmptyState';
import { WallPlaceholder } from '@/components/wall/WallScreen';
import { strings } from '@/libs/i18n/strings';
import { listWorks } from '@/libs/wall/works';

import { ExhibitionLoader } from './ExhibitionLoader';
import { WorkViewer } from './WorkViewer';

export function WorkScreen({ exhibitionId, workId }: { exhibitionId: string; workId: string }) {
  return (
    <ExhibitionLoader exhibitionId={exhibitionId} placeholder={<WallPlaceholder />}>
      {(exhibition) => {
        const works = listWorks(exhibition.walls);
        const index = works.findIndex((work) => work.id === workId);
        return index === -1 ? (
          <WallEmptyState exhibition={exhibition} {...strings.wall.missingWork} />
        ) : (
          <WorkViewer
            key={works.length}
            title={exhibition.title}
            works={works}
            initialIndex={index}
          />
        );
      }}
    </ExhibitionLoader>
  );
}
