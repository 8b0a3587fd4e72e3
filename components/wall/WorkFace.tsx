import { View } from 'react-native';

import { ArtworkImage } from '@/components/ui/ArtworkImage';
import { Text } from '@/components/ui/Text';
import { spacing, typography } from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/ui/use-theme';
import type { Schemas } from '@/libs/api/types';
import { getImageMimeType } from '@/libs/images/image-uri';
import type { Size } from '@/libs/images/size';

const MIN_LABEL_WIDTH = 48;

interface WorkFaceProps {
  work: Pick<Schemas['Work'], 'title' | 'imageUrl' | 'imageColor'>;
  size: Size;
  /** The width on screen, if a transform makes it differ from `size.width`. */
  displayWidth?: number;
}

/** A work's image with its shadow, or a labelled blank canvas if it has no image. */
export function WorkFace({ work, size, displayWidth }: WorkFaceProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const hasTransparency = work.imageUrl !== null && getImageMimeType(work.imageUrl) === 'image/png';
  const depth = Math.sqrt(Math.min(size.width, size.height)) / 4;
  const boxShadow = `0px ${depth}px ${depth * 2}px ${colors.artworkShadow}`;
  const labelLineCount = Math.min(Math.floor(size.height / typography.small.lineHeight) - 1, 4);

  return (
    <View aria-hidden style={[size, !hasTransparency && { boxShadow }]}>
      {work.imageUrl ? (
        <ArtworkImage
          imageUrl={work.imageUrl}
          color={work.imageColor}
          displayWidth={displayWidth ?? size.width}
          allowDownscaling={displayWidth === undefined}
          style={size}
        />
      ) : (
        <View style={styles.blankCanvas}>
          {size.width >= MIN_LABEL_WIDTH && labelLineCount > 0 && (
            <Text
              variant="small"
              color="textSecondary"
              italic
              centered
              allowFontScaling={false}
              numberOfLines={labelLineCount}
              style={styles.label}>
              {work.title}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  blankCanvas: {
    flex: 1,
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  label: { paddingHorizontal: spacing.xxs },
}));
