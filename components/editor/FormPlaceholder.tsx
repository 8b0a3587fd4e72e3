import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { sizes, spacing } from '@/constants/theme';

const FIELD_LINE_COUNTS = [1, 1, 1, 4];

export function FormPlaceholder() {
  return (
    <PlaceholderGroup style={{ gap: spacing.xxl, paddingTop: spacing.xl }}>
      {FIELD_LINE_COUNTS.map((lineCount, index) => (
        <Placeholder key={index} height={sizes.field * lineCount} />
      ))}
    </PlaceholderGroup>
  );
}
