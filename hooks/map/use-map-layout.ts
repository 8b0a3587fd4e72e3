import { useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes, spacing, typography } from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';
import { useAppStore } from '@/hooks/use-app-services';

const TOP_CONTROLS_HEIGHT = sizes.field + sizes.buttonSmall + 2 * spacing.xs;
const OFFLINE_BANNER_HEIGHT = typography.small.lineHeight + 2 * spacing.xs;
/** What a sheet leaves of the map, at least, for the selected pin and its name. */
const MIN_MAP_HEIGHT = 130;
const LIST_HEIGHT_FRACTION = 0.58;
/** A venue with one exhibition, until its content has been measured. */
const ESTIMATED_CONTENT_HEIGHT = 320;
const SHORT_SCREEN_HEIGHT = 700;

/** Shares the screen's height among the controls, the sheet and the uncovered map. */
export function useMapLayout(isSheetOpen: boolean, isListSheet: boolean) {
  const insets = useInsets();
  const screenHeight = useWindowDimensions().height;
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);
  const [contentHeight, setContentHeight] = useState(ESTIMATED_CONTENT_HEIGHT);

  const topControlsFitWithSheet = screenHeight >= SHORT_SCREEN_HEIGHT;
  const topWithoutControls = insets.top + (isOffline ? OFFLINE_BANNER_HEIGHT : 0);
  const topWithControls = topWithoutControls + TOP_CONTROLS_HEIGHT;
  const topWithSheet = topControlsFitWithSheet ? topWithControls : topWithoutControls;
  const maxSheetHeight = screenHeight - topWithSheet - MIN_MAP_HEIGHT;
  const limitHeight = (height: number) => Math.round(Math.min(height, maxSheetHeight));
  const listHeight = limitHeight(
    screenHeight * (topControlsFitWithSheet ? LIST_HEIGHT_FRACTION : 1),
  );
  const sheetHeight = isListSheet ? listHeight : limitHeight(contentHeight);

  return {
    insets,
    listHeight,
    sheetHeight,
    setContentHeight,
    showsTopControls: !isSheetOpen || topControlsFitWithSheet,
    mapPadding: isSheetOpen
      ? { top: topWithSheet, bottom: sheetHeight }
      : { top: topWithControls, bottom: insets.aboveTabBar - spacing.xxs },
  };
}

export type MapLayout = ReturnType<typeof useMapLayout>;
