import { Pressable, View } from 'react-native';

import { CoverThumbnail } from '@/components/exhibition/CoverThumbnail';
import { OpeningStatus } from '@/components/opening-hours/OpeningStatus';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Title } from '@/components/ui/Title';
import { outlineWidth, radii, sizes, spacing } from '@/constants/theme';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/libs/haptics/haptics';
import type { Candidate } from '@/libs/itinerary/candidates';

const THUMBNAIL_SIZE = 56;

export function CandidateRow({
  candidate,
  isSelected,
  onToggle,
}: {
  candidate: Candidate;
  isSelected: boolean;
  onToggle: () => void;
}) {
  const styles = useStyles();
  const { exhibition, venue } = candidate;
  const distanceLabel = useDistanceLabel(venue);
  return (
    <Pressable
      role="checkbox"
      aria-checked={isSelected}
      onPress={() => {
        playSelectionHaptic();
        onToggle();
      }}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      <CoverThumbnail cover={exhibition} size={THUMBNAIL_SIZE} />
      <View style={styles.texts}>
        <Title variant="cardTitle" numberOfLines={2} text={exhibition.title} />
        <Text variant="small" color="textSecondary" numberOfLines={1}>
          {`${venue.name} · ${distanceLabel ?? venue.city}`}
        </Text>
        <OpeningStatus venue={{ openingSchedule: venue.openingSchedule }} variant="caption" />
      </View>
      <View style={[styles.box, isSelected && styles.checkedBox]}>
        {isSelected && <Icon name="checkmark" size={sizes.iconSmall} color="onAccent" />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.xs,
    paddingRight: spacing.sm,
  },
  pressed: { backgroundColor: colors.raised },
  texts: { flex: 1 },
  box: {
    width: sizes.iconLarge,
    height: sizes.iconLarge,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: outlineWidth,
    borderColor: colors.fieldOutline,
  },
  checkedBox: { backgroundColor: colors.accent, borderColor: colors.onAccent },
}));
