import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/SectionLabel';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { spacing } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';

const MAX_DISPLAY_TITLE_LENGTH = 40;

interface ExhibitionHeadingProps {
  exhibition: ExhibitionOutline;
  hasArrived: boolean;
}

export function ExhibitionHeading({ exhibition, hasArrived }: ExhibitionHeadingProps) {
  const { title, artistNames, venue } = exhibition;
  const distanceLabel = useDistanceLabel(hasArrived ? undefined : venue);
  // A booth's address is its hall and number, and its coordinate is only the fair's entrance.
  const location = venue.parentFairId ? venue.address : distanceLabel;
  return (
    <View style={styles.heading}>
      <SectionLabel>{[venue.name, location].filter(Boolean).join(' · ')}</SectionLabel>
      <Title
        variant={title.length > MAX_DISPLAY_TITLE_LENGTH ? 'title' : 'display'}
        role="heading"
        text={title}
        style={styles.title}
      />
      {Boolean(artistNames) && (
        <Text color="textSecondary" numberOfLines={3}>
          {artistNames}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.xxs },
  title: { marginTop: spacing.xxs },
});
