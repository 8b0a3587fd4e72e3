import { Image } from 'expo-image';
import type { ComponentProps } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { BaseMap } from '@/components/map/BaseMap';
import { Card } from '@/components/ui/Card';
import { pinImages } from '@/libs/map/pin-images';

const PIN_WIDTH = 44;
const PIN_HEIGHT = 52;

/** At this zoom a building's doors can be told apart. */
export const ENTRANCE_ZOOM = 17;

type PinnedMapProps = ComponentProps<typeof BaseMap> & { style: StyleProp<ViewStyle> };

/** A map that moves under a fixed pin, whose tip is at the centre. */
export function PinnedMap({ style, ...mapProps }: PinnedMapProps) {
  return (
    <Card style={[styles.frame, style]}>
      <BaseMap {...mapProps} />
      <View aria-hidden style={styles.pin}>
        <Image source={pinImages['venue-selected']} style={StyleSheet.absoluteFill} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    width: PIN_WIDTH,
    height: PIN_HEIGHT,
    marginLeft: -PIN_WIDTH / 2,
    pointerEvents: 'none',
  },
});
