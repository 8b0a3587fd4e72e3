import BottomSheet, {
  BottomSheetHandle,
  useBottomSheetTimingConfigs,
  type BottomSheetHandleProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { transitionTiming } from '@/constants/motion';
import { outlineWidth, radii, spacing } from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';
import { createStyleHook } from '@/hooks/ui/use-theme';

export const SHEET_HANDLE_HEIGHT = spacing.lg;

interface SheetProps {
  isOpen: boolean;
  height: number;
  /** Lets the sheet be pulled up to the top of the screen. */
  isExpandable: boolean;
  onClose: () => void;
  children: ReactNode;
}

// The library's handle and background announce themselves as sliders, which they are not.
function SheetHandle(props: BottomSheetHandleProps) {
  const styles = useStyles();
  return (
    <View aria-hidden>
      <BottomSheetHandle
        {...props}
        accessible={false}
        style={styles.handle}
        indicatorStyle={styles.indicator}
      />
    </View>
  );
}

function SheetBackground() {
  return <View style={[StyleSheet.absoluteFill, useStyles().background]} />;
}

/** Slides in when it mounts, and out when `isOpen` turns false. */
export function Sheet({ isOpen, height, isExpandable, onClose, children }: SheetProps) {
  const insets = useInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const snapPoints = useMemo(
    () => (isExpandable ? [height, '100%'] : [height]),
    [height, isExpandable],
  );
  const animationConfigs = useBottomSheetTimingConfigs(transitionTiming);

  // Both calls do nothing before the first layout. `collapse` reopens a sheet that is sliding out.
  useEffect(() => {
    if (isOpen) sheetRef.current?.collapse();
    else sheetRef.current?.close();
  }, [isOpen]);

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      topInset={insets.top}
      enableDynamicSizing={false}
      enablePanDownToClose
      animationConfigs={animationConfigs}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      // By default the sheet is one accessibility element, which hides its buttons.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onClose={onClose}>
      {children}
    </BottomSheet>
  );
}

const useStyles = createStyleHook((colors) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
    pointerEvents: 'none',
  },
  handle: { height: SHEET_HANDLE_HEIGHT, justifyContent: 'center', padding: 0 },
  indicator: { width: spacing.xxxl, backgroundColor: colors.outline },
}));
