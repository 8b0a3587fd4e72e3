import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useBackButton } from '@/hooks/ui/use-back-button';
import type { CropRect, LocalImage } from '@/libs/adapters/editor';
import { CROP_CENTER, getLargestCrop, moveCrop, scaleCrop } from '@/libs/editor/crop';
import { strings } from '@/libs/i18n/strings';
import type { Size } from '@/libs/images/size';

import { DirectionButtons } from '../DirectionButtons';
import { CropFrame } from './CropFrame';

/** One press moves or scales the frame by this fraction of its size. */
const STEP_FRACTION = 0.02;
const texts = strings.editorExhibition.image.crop;

interface CropScreenProps {
  image: LocalImage;
  aspectRatio: number;
  onCrop: (image: LocalImage, crop: CropRect) => void;
  onCancel: () => void;
}

/** It covers the form and is not a Modal, which iOS would drop while the picker is closing. */
export function CropScreen({ image, aspectRatio, onCrop, onCancel }: CropScreenProps) {
  const crop = useSharedValue(getLargestCrop(image, aspectRatio));
  const [availableSize, setAvailableSize] = useState<Size | null>(null);
  useBackButton(onCancel);

  function moveFrame(right: number, up: number) {
    const step = crop.get().width * STEP_FRACTION;
    crop.set(moveCrop(crop.get(), right * step, -up * step, image));
  }

  function scaleFrame(direction: number) {
    crop.set(scaleCrop(crop.get(), 1 + direction * STEP_FRACTION, CROP_CENTER, image));
  }

  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen>
        <ScreenHeader title={texts.heading} onBack={onCancel} />
        <View
          style={styles.stage}
          onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}>
          {availableSize && <CropFrame image={image} crop={crop} availableSize={availableSize} />}
        </View>
        <ActionBar>
          <Text variant="small" color="textSecondary" centered>
            {texts.hint}
          </Text>
          <View style={styles.controls}>
            <DirectionButtons onStep={moveFrame} />
            <IconButton icon="contract" label={texts.smaller} onPress={() => scaleFrame(-1)} />
            <IconButton icon="expand" label={texts.larger} onPress={() => scaleFrame(1)} />
          </View>
          <Button
            variant="primary"
            size="large"
            label={texts.confirm}
            onPress={() => onCrop(image, crop.get())}
          />
        </ActionBar>
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: { flexDirection: 'row', justifyContent: 'center', gap: spacing.xxs },
});
