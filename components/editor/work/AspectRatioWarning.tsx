import { Notice } from '@/components/ui/Notice';
import type { ImageFieldState } from '@/hooks/editor/use-image-field';
import { doAspectRatiosMatch } from '@/libs/editor/crop';
import { strings } from '@/libs/i18n/strings';

const { mismatch, crop } = strings.editorExhibition.image;

interface AspectRatioWarningProps {
  field: ImageFieldState;
  savedImageAspectRatio: number | null;
  workAspectRatio: number;
  onSwapSides: () => void;
}

/** Renders nothing unless the image's ratio disagrees with the work's dimensions. */
export function AspectRatioWarning({
  field,
  savedImageAspectRatio,
  workAspectRatio,
  onSwapSides,
}: AspectRatioWarningProps) {
  const { localImage, savedImageUrl } = field;
  const savedRatio = savedImageUrl ? savedImageAspectRatio : null;
  const imageRatio = localImage ? localImage.width / localImage.height : savedRatio;
  if (imageRatio === null || doAspectRatiosMatch(imageRatio, workAspectRatio)) return null;

  const areSidesSwapped = doAspectRatiosMatch(imageRatio, 1 / workAspectRatio);
  const action = areSidesSwapped
    ? { label: mismatch.swap, onPress: onSwapSides }
    : { label: crop.heading, onPress: field.openCrop };
  return (
    <Notice
      tone="warning"
      title={mismatch.title}
      message={areSidesSwapped ? mismatch.swappedMessage : mismatch.message}
      actions={[action]}
    />
  );
}
