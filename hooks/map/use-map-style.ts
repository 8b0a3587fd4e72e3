import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import worldArchiveModule from '@/assets/map/world.pmtiles';
import { useTheme } from '@/hooks/ui/use-theme';
import { useAppServices } from '@/hooks/use-app-services';
import type { MapAdapter } from '@/libs/adapters/map';
import { createMapStyle, type BundledMapUrls } from '@/libs/map/map-style';

async function resolveBundledUrls(map: MapAdapter): Promise<BundledMapUrls> {
  const [worldArchive, regularFont, boldFont] = await Promise.all([
    map.getArchiveUrl(worldArchiveModule),
    map.getFontUrl(DMSans_400Regular),
    map.getFontUrl(DMSans_600SemiBold),
  ]);
  return { worldArchive, regularFont, boldFont };
}

/** The style for the current colour scheme, once the bundled files that it names are on disk. */
export function useMapStyle() {
  const { map, apiUrl } = useAppServices().adapters;
  const { scheme } = useTheme();
  const { data: bundledUrls } = useQuery({
    queryKey: ['bundled-map-urls'],
    queryFn: () => resolveBundledUrls(map),
    staleTime: 'static',
    gcTime: Infinity,
    throwOnError: true,
  });
  return useMemo(
    () => bundledUrls && createMapStyle(scheme, apiUrl, bundledUrls),
    [scheme, apiUrl, bundledUrls],
  );
}
