import { useEffect, useEffectEvent, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { BaseMap, type BaseMapHandle } from '@/components/map/BaseMap';
import { IconButton } from '@/components/ui/IconButton';
import { gutter, spacing } from '@/constants/theme';
import type { Guidance } from '@/hooks/guidance/use-guidance';
import type { Coordinate } from '@/libs/geo/coordinates';
import { createRouteOverlay } from '@/libs/guidance/route-overlay';
import { strings } from '@/libs/i18n/strings';
import type { MapPadding } from '@/libs/map/camera';
import { createDestinationOverlay } from '@/libs/map/pin-features';

/** The camera refits each time the remaining distance has changed by about this much. */
const REFIT_STEP_METERS = 40;

interface GuidanceMapProps {
  destination: Coordinate;
  guidance: Guidance;
  padding: MapPadding;
}

/** Keeps what is left of the route in view, until the user moves the map. */
export function GuidanceMap({ destination, guidance, padding }: GuidanceMapProps) {
  const { position, straightLineMeters, route } = guidance;
  const { progress } = route;
  const mapRef = useRef<BaseMapHandle>(null);
  const [isFollowing, setIsFollowing] = useState(true);

  const path = useMemo(
    () => progress?.remainingPath ?? (position ? [position, destination] : [destination]),
    [progress, position, destination],
  );
  const routeOverlay = useMemo(
    () => createRouteOverlay([{ path, isEstimate: !progress }]),
    [path, progress],
  );
  const destinationOverlay = useMemo(() => createDestinationOverlay(destination), [destination]);

  const hasRoute = progress !== null;
  const distanceStep = Math.ceil(
    (progress?.remainingMeters ?? straightLineMeters ?? 0) / REFIT_STEP_METERS,
  );
  const showPath = useEffectEvent(() => mapRef.current?.showTarget({ coordinates: path }));
  useEffect(() => {
    if (isFollowing) showPath();
  }, [isFollowing, hasRoute, distanceStep, padding.top, padding.bottom]);

  return (
    <>
      <BaseMap
        ref={mapRef}
        initialTarget={{ coordinates: path }}
        padding={padding}
        overlays={[routeOverlay, destinationOverlay]}
        onGestureStart={() => setIsFollowing(false)}
      />
      {!isFollowing && (
        <View style={[styles.followButton, { bottom: padding.bottom + spacing.sm }]}>
          <IconButton
            icon="scan-outline"
            label={strings.guidance.showRoute}
            onPress={() => setIsFollowing(true)}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ followButton: { position: 'absolute', right: gutter } });
