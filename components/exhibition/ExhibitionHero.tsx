import { useRouter } from 'expo-router';
import { Pressable, StyleSheet, useWindowDimensions, View } from 'react-native';

import { ArtworkImage } from '@/components/ui/ArtworkImage';
import { WallPreview } from '@/components/wall/WallPreview';
import { gutter, palettes } from '@/constants/theme';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';
import { getWorkRect } from '@/libs/wall/scene';

type Exhibition = Schemas['Exhibition'];

/** The first wall that has a work drawn to scale. */
function findHeroWall({ walls }: Exhibition) {
  return walls.find((wall) => wall.works.some(getWorkRect));
}

export function hasHero(exhibition: Exhibition): boolean {
  return Boolean(findHeroWall(exhibition) ?? exhibition.coverImageUrl);
}

interface ExhibitionHeroProps {
  exhibition: Exhibition;
  height: number;
  /** The height of the bar that lies over its top. */
  topInset: number;
}

/** The exhibition's first wall, which opens Wall View, or else its cover image. */
export function ExhibitionHero({ exhibition, height, topInset }: ExhibitionHeroProps) {
  const router = useRouter();
  const { width } = useWindowDimensions();
  const wall = findHeroWall(exhibition);
  if (wall) {
    return (
      <Pressable
        role="button"
        aria-label={strings.exhibition.openWalls}
        onPress={() => router.navigate(`/exhibitions/${exhibition.id}/walls`)}
        style={({ pressed }) => pressed && styles.pressed}>
        <WallPreview
          wall={wall}
          width={width}
          height={height}
          topInset={topInset}
          framing="works"
        />
      </Pressable>
    );
  }
  if (!exhibition.coverImageUrl) return <View style={{ height: topInset }} />;

  const aspectRatio = exhibition.coverImageAspectRatio ?? 1;
  const coverWidth = Math.min(width - 2 * gutter, (height - topInset - gutter) * aspectRatio);
  return (
    <View style={[styles.cover, { height, paddingTop: topInset }]}>
      <ArtworkImage
        imageUrl={exhibition.coverImageUrl}
        color={exhibition.coverImageColor}
        displayWidth={coverWidth}
        style={{ width: coverWidth, aspectRatio }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.85 },
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: gutter,
    backgroundColor: palettes.light.wall,
  },
});
