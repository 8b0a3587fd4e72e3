import { useWindowDimensions } from 'react-native';

import { ExhibitionOutlineScreen } from '@/components/map/ExhibitionOutlineScreen';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { typography } from '@/constants/theme';
import { useExhibitionOutline } from '@/hooks/map/use-exhibition-outline';

import { ExhibitionLoader } from './ExhibitionLoader';
import { ExhibitionView, HERO_HEIGHT_RATIO } from './ExhibitionView';

function ExhibitionPlaceholder() {
  const { height } = useWindowDimensions();
  const { lineHeight } = typography.small;
  return (
    <PlaceholderGroup>
      <Placeholder height={height * HERO_HEIGHT_RATIO} />
      <Placeholder width="45%" height={lineHeight} />
      <Placeholder width="75%" height={typography.display.lineHeight} />
      <Placeholder width="35%" height={lineHeight} />
      <Placeholder height={lineHeight * 5} />
      <Placeholder height={lineHeight} />
      <Placeholder width="85%" height={lineHeight} />
    </PlaceholderGroup>
  );
}

export function ExhibitionScreen({
  exhibitionId,
  hasArrived,
}: {
  exhibitionId: string;
  hasArrived: boolean;
}) {
  const { outline, retry } = useExhibitionOutline(exhibitionId);
  if (outline) {
    return <ExhibitionOutlineScreen exhibition={outline} hasArrived={hasArrived} onRetry={retry} />;
  }
  return (
    <ExhibitionLoader exhibitionId={exhibitionId} placeholder={<ExhibitionPlaceholder />}>
      {(exhibition) => <ExhibitionView exhibition={exhibition} hasArrived={hasArrived} />}
    </ExhibitionLoader>
  );
}
