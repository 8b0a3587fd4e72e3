import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { spacing, typography } from '@/constants/theme';
import type { Projection } from '@/hooks/wall/use-projected-style';
import type { Schemas } from '@/libs/api/types';
import { projectRect } from '@/libs/wall/camera';
import type { Caption } from '@/libs/wall/captions';
import type { SceneWork } from '@/libs/wall/scene';

export function getCaptionHeight(fontScale: number): number {
  return spacing.sm + 3 * typography.caption.lineHeight * fontScale;
}

interface WallCaptionProps extends Projection {
  caption: Caption<SceneWork<Schemas['Work']>>;
}

/** Follows its work without scaling. Screen readers get the same text from the work. */
export function WallCaption({ caption, camera, viewport }: WallCaptionProps) {
  const { work, ...rect } = caption.sceneWork;
  const positionStyle = useAnimatedStyle(() => {
    const { left, top, height } = projectRect(rect, camera.get(), viewport);
    return { transform: [{ translateX: left }, { translateY: top + height }] };
  });

  return (
    <Animated.View aria-hidden style={[styles.caption, { width: caption.width }, positionStyle]}>
      {Boolean(work.artist) && (
        <Text variant="caption" color="onWall" bold numberOfLines={1}>
          {work.artist}
        </Text>
      )}
      <Text variant="caption" color="onWall" numberOfLines={2}>
        <Text variant="caption" color="onWall" italic>
          {work.title}
        </Text>
        {work.year !== null && `, ${work.year}`}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({ caption: { position: 'absolute', left: 0, top: spacing.sm } });
