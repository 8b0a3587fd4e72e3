import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { PixelRatio, View, type StyleProp, type ViewStyle } from 'react-native';

import { durationsMs } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useAppServices } from '@/hooks/use-app-services';
import { getImageUri, OFFLINE_IMAGE_WIDTH, selectImageWidth } from '@/libs/images/image-uri';

interface ArtworkImageProps {
  imageUrl: string;
  /** The dominant colour, shown until the image has loaded. */
  color?: string | null;
  /** The width in points at which the image is drawn; it selects the file. */
  displayWidth: number;
  /** Pass false when a transform enlarges the view beyond its layout size. */
  allowDownscaling?: boolean;
  /** Must give the view its size. The image is fitted inside, never cropped or stretched. */
  style: StyleProp<ViewStyle>;
}

/** Decorative: the control or caption beside it names the work. */
export function ArtworkImage({
  imageUrl,
  color,
  displayWidth,
  allowDownscaling,
  style,
}: ArtworkImageProps) {
  const { adapters, stores } = useAppServices();
  const { apiUrl } = adapters;
  const { colors } = useTheme();
  const [failedUri, setFailedUri] = useState<string>();
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const [reloadCount, setReloadCount] = useState(0);
  const uri = getImageUri(apiUrl, imageUrl, selectImageWidth(displayWidth * PixelRatio.get()));

  useEffect(() => {
    if (!failedUri) return;
    return stores.connectivity.subscribe(({ isOffline }, previous) => {
      if (isOffline || !previous.isOffline) return;
      setFailedUri(undefined);
      setReloadCount((count) => count + 1);
    });
  }, [failedUri, stores]);

  return (
    <View
      aria-hidden
      style={[loadedUrl !== imageUrl && { backgroundColor: color ?? colors.raised }, style]}>
      <Image
        // expo-image does not request an unchanged source again, so a reload remounts it.
        key={reloadCount}
        source={uri === failedUri ? getImageUri(apiUrl, imageUrl, OFFLINE_IMAGE_WIDTH) : uri}
        recyclingKey={imageUrl}
        allowDownscaling={allowDownscaling}
        contentFit="contain"
        cachePolicy="memory-disk"
        transition={durationsMs.transition}
        onLoad={() => setLoadedUrl(imageUrl)}
        onError={() => setFailedUri(uri)}
        style={{ flex: 1 }}
      />
    </View>
  );
}
