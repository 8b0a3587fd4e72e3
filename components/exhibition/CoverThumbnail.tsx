import { View } from 'react-native';

import { ArtworkImage } from '@/components/ui/ArtworkImage';
import { Icon } from '@/components/ui/Icon';
import { radii, sizes } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';
import type { Schemas } from '@/libs/api/types';

export type ExhibitionCover = Pick<
  Schemas['ExhibitionSummary'],
  'coverImageUrl' | 'coverImageAspectRatio' | 'coverImageColor'
>;

const DEFAULT_SIZE = 76;
const IMAGE_FRACTION = 0.82;

/** An exhibition's cover, whole, on a square background. */
export function CoverThumbnail({
  cover,
  size = DEFAULT_SIZE,
}: {
  cover: ExhibitionCover;
  size?: number;
}) {
  const styles = useStyles();
  const aspectRatio = cover.coverImageAspectRatio ?? 1;
  const width = size * IMAGE_FRACTION * Math.min(1, aspectRatio);
  return (
    <View style={[styles.background, { width: size, height: size }]}>
      {cover.coverImageUrl ? (
        <ArtworkImage
          imageUrl={cover.coverImageUrl}
          color={cover.coverImageColor}
          displayWidth={width}
          style={[styles.image, { width, height: width / aspectRatio }]}
        />
      ) : (
        <Icon name="image-outline" size={sizes.iconLarge} color="textSecondary" />
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  image: { boxShadow: `0 1px 3px ${colors.artworkShadow}` },
}));
