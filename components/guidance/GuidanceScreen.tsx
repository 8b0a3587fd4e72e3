import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';
import { ErrorState } from '@/components/ui/ErrorState';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useDestination } from '@/hooks/guidance/use-destination';
import { useOpenDestination } from '@/hooks/guidance/use-open-destination';
import { isNotFoundError } from '@/libs/api/api-error';

import { GuidanceView } from './GuidanceView';

export function GuidanceScreen({
  venueId,
  exhibitionId,
}: {
  venueId: string;
  exhibitionId?: string;
}) {
  const { destination, error, refetch } = useDestination(venueId, exhibitionId);
  const openDestination = useOpenDestination();

  if (destination) {
    return (
      <GuidanceView
        {...destination}
        onOpen={(hasArrived) => openDestination(venueId, exhibitionId, hasArrived)}
      />
    );
  }
  if (isNotFoundError(error)) return <NotFoundScreen />;
  return (
    <ScrollScreen>
      {error ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        <PlaceholderGroup>
          <Placeholder height={320} />
          <Placeholder height={132} />
        </PlaceholderGroup>
      )}
    </ScrollScreen>
  );
}
