import { useWindowDimensions } from 'react-native';

import { ExhibitionLoader } from '@/components/exhibition/ExhibitionLoader';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { sizes } from '@/constants/theme';
import { strings } from '@/libs/i18n/strings';

import { WallEmptyState } from './WallEmptyState';
import { WallView } from './WallView';

export function WallPlaceholder() {
  const { height } = useWindowDimensions();
  return (
    <PlaceholderGroup>
      <Placeholder height={height * 0.65} />
      <Placeholder height={sizes.tabBar} />
    </PlaceholderGroup>
  );
}

export function WallScreen({ exhibitionId }: { exhibitionId: string }) {
  return (
    <ExhibitionLoader exhibitionId={exhibitionId} placeholder={<WallPlaceholder />}>
      {(exhibition) =>
        exhibition.walls.length > 0 ? (
          <WallView exhibition={exhibition} />
        ) : (
          <WallEmptyState exhibition={exhibition} {...strings.wall.noWalls} />
        )
      }
    </ExhibitionLoader>
  );
}
