import { useState, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { Text } from '@/components/ui/Text';
import { useArrival } from '@/hooks/guidance/use-arrival';
import { useGuidance } from '@/hooks/guidance/use-guidance';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { useRecordArrival } from '@/hooks/visits/use-record-arrival';
import type { Schemas } from '@/libs/api/types';
import type { Route } from '@/libs/guidance/route-progress';
import { strings } from '@/libs/i18n/strings';

import { GuidanceAdvice } from './GuidanceAdvice';
import { GuidanceHeader } from './GuidanceHeader';
import { GuidanceMap } from './GuidanceMap';
import { GuidanceReadout } from './GuidanceReadout';
import { GuidancePanel } from './GuidancePanel';

interface GuidanceViewProps {
  venue: Schemas['Venue'];
  /** Absent on the way to a fair's entrance. */
  exhibition?: Schemas['ExhibitionSummary'];
  /** Set on the way to a fair's entrance. */
  fairName?: string;
  /** Set on a leg of an itinerary. */
  leg?: { label: string; plannedRoute?: Route; controls: ReactNode };
  /** Opens the destination. `hasArrived` is false when no fix proved the arrival. */
  onOpen: (hasArrived: boolean) => void;
}

export function GuidanceView({ venue, exhibition, fairName, leg, onOpen }: GuidanceViewProps) {
  const { permission, isGranted, action } = useLocationPermission();
  const guidance = useGuidance(venue, leg?.plannedRoute);
  const recordArrival = useRecordArrival();
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);
  const { confirmArrival } = useArrival({
    entrance: venue,
    confirmsWhenAlreadyThere: leg !== undefined,
    onArrive(fix) {
      recordArrival({ venue, exhibition, fix });
      onOpen(true);
    },
  });
  const texts = strings.guidance;
  const eventName = exhibition?.title ?? fairName;

  if (permission && !isGranted) {
    return (
      <ScrollScreen title={eventName ?? venue.name}>
        <EmptyState
          icon="navigate-outline"
          title={texts.locationTitle}
          message={strings.location.neededForGuidance}
          action={action}
        />
      </ScrollScreen>
    );
  }

  return (
    <Screen>
      <GuidanceMap
        destination={venue}
        guidance={guidance}
        padding={{ top: headerHeight, bottom: panelHeight }}
      />
      <GuidanceHeader
        title={eventName ?? venue.name}
        subtitle={[leg?.label, eventName && venue.name, venue.address].filter(Boolean).join(' · ')}
        onHeightChange={setHeaderHeight}
      />
      <GuidancePanel onHeightChange={setPanelHeight}>
        <GuidanceReadout venue={venue} guidance={guidance} />
        {confirmArrival ? (
          <>
            <Text color="textSecondary">{texts.alreadyHere}</Text>
            <Button
              variant="primary"
              size="large"
              icon="enter-outline"
              label={texts.confirmArrival}
              onPress={confirmArrival}
            />
          </>
        ) : (
          <GuidanceAdvice
            venue={venue}
            guidance={guidance}
            opensExhibitors={!exhibition}
            onOpenWithoutVisit={() => onOpen(false)}
          />
        )}
        {leg?.controls}
      </GuidancePanel>
    </Screen>
  );
}
