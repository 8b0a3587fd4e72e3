import { Image } from 'expo-image';
import { useEffect } from 'react';

import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import type { Schemas } from '@/libs/api/types';
import { getImageUri, OFFLINE_IMAGE_WIDTH } from '@/libs/images/image-uri';

/** Small batches leave connections free for the images on screen. */
const BATCH_SIZE = 3;

function getImageUrls({ coverImageUrl, walls }: Schemas['Exhibition']): string[] {
  const workUrls = walls.flatMap(({ works }) => works.map(({ imageUrl }) => imageUrl));
  return [...new Set([coverImageUrl, ...workUrls])].filter((url) => url !== null);
}

/** Stores the exhibition's images in expo-image's disk cache, where ArtworkImage finds them offline. */
export async function prefetchExhibitionImages(
  apiUrl: string,
  exhibition: Schemas['Exhibition'],
  signal?: AbortSignal,
): Promise<void> {
  const uris = getImageUrls(exhibition).map((url) => getImageUri(apiUrl, url, OFFLINE_IMAGE_WIDTH));
  for (let index = 0; index < uris.length && !signal?.aborted; index += BATCH_SIZE) {
    await Image.prefetch(uris.slice(index, index + BATCH_SIZE), 'disk');
  }
}

export function usePrefetchExhibitionImages(exhibition: Schemas['Exhibition']): void {
  const { apiUrl } = useAppServices().adapters;
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);

  useEffect(() => {
    if (isOffline) return;
    const controller = new AbortController();
    void prefetchExhibitionImages(apiUrl, exhibition, controller.signal);
    return () => controller.abort();
  }, [apiUrl, exhibition, isOffline]);
}
