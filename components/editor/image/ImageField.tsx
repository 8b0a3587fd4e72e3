import { Image } from 'expo-image';
import { ActivityIndicator, StyleSheet, useWindowDimensions } from 'react-native';

import { ArtworkImage } from '@/components/ui/ArtworkImage';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { FieldFrame } from '@/components/ui/FieldFrame';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { sizes, spacing } from '@/constants/theme';
import type { ImageFieldState } from '@/hooks/editor/use-image-field';
import { useTheme } from '@/hooks/ui/use-theme';
import { strings } from '@/libs/i18n/strings';

import { UploadStatusView } from './UploadStatusView';

const IMAGE_HEIGHT = 160;
const EMPTY_HEIGHT = 96;
const texts = strings.editorExhibition.image;

interface ImageFieldProps {
  field: ImageFieldState;
  label: string;
  /** Shown while there is no image. */
  hint?: string;
  /** The ratio to crop to. With null the image is used whole. */
  aspectRatio: number | null;
  /** A save sends the image as it was when the save began, so it cannot change meanwhile. */
  isSaving: boolean;
}

export function ImageField({ field, label, hint, aspectRatio, isSaving }: ImageFieldProps) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const { localImage, savedImageUrl, uploadStatus, isPreparing } = field;
  const isDisabled = isPreparing || isSaving;
  const pickImage = () => field.pickImage(aspectRatio);

  if (!localImage && !savedImageUrl) {
    return (
      <FieldFrame label={label} hint={hint}>
        <Card
          raised
          accessibilityLabel={texts.choose}
          onPress={isSaving ? undefined : pickImage}
          style={styles.empty}>
          {isPreparing ? (
            <ActivityIndicator aria-hidden color={colors.accentText} />
          ) : (
            <Icon name="image-outline" size={sizes.iconLarge} color="accentText" />
          )}
          <Text bold>{isPreparing ? texts.preparing : texts.choose}</Text>
        </Card>
      </FieldFrame>
    );
  }

  return (
    <FieldFrame label={label}>
      <Card raised style={styles.preview}>
        {localImage && (
          <Image aria-hidden source={localImage.uri} contentFit="contain" style={styles.image} />
        )}
        {savedImageUrl && (
          <ArtworkImage imageUrl={savedImageUrl} displayWidth={width} style={styles.image} />
        )}
        {isPreparing && (
          <ActivityIndicator
            aria-label={texts.preparing}
            color={colors.accent}
            size="large"
            style={StyleSheet.absoluteFill}
          />
        )}
      </Card>
      {uploadStatus && <UploadStatusView status={uploadStatus} onRetry={field.retryUpload} />}
      <ButtonRow>
        <Button
          size="small"
          icon="image-outline"
          label={texts.replace}
          disabled={isDisabled}
          onPress={pickImage}
        />
        {aspectRatio !== null && (
          <Button
            size="small"
            icon="crop"
            label={texts.crop.action}
            disabled={isDisabled}
            onPress={field.openCrop}
          />
        )}
        <Button
          size="small"
          label={texts.remove}
          disabled={isDisabled}
          onPress={field.removeImage}
        />
      </ButtonRow>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  empty: {
    minHeight: EMPTY_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
  },
  preview: { padding: spacing.sm },
  image: { height: IMAGE_HEIGHT },
});
