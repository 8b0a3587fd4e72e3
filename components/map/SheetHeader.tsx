import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { Title } from '@/components/ui/Title';
import { maxBarFontScale, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { MaxFontScaleContext } from '@/hooks/ui/use-font-scale';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';
import { getParentList } from '@/stores/map-store';

interface SheetHeaderProps {
  label: string;
  title: string;
  /** True for a list while one of its venues is open. */
  isCovered?: boolean;
  children?: ReactNode;
}

export function SheetHeader({ label, title, isCovered = false, children }: SheetHeaderProps) {
  const closeSheet = useAppStore('map', (state) => state.closeSheet);
  const goBackInSheet = useAppStore('map', (state) => state.goBackInSheet);
  const hasParentList = useAppStore('map', (state) => getParentList(state.sheet) !== null);
  useAnnouncement(isCovered ? null : title);
  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {hasParentList && !isCovered && (
          <IconButton
            icon="arrow-back"
            label={strings.map.sheet.backToList}
            onPress={goBackInSheet}
          />
        )}
        <View style={styles.titles}>
          <MaxFontScaleContext value={maxBarFontScale}>
            <SectionLabel>{label}</SectionLabel>
          </MaxFontScaleContext>
          <Title variant="title" role="heading" numberOfLines={3} text={title} />
        </View>
        <IconButton icon="close" label={strings.common.close} onPress={closeSheet} />
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xxs / 2, paddingBottom: spacing.xxs },
  row: { flexDirection: 'row', gap: spacing.sm },
  titles: { flex: 1, gap: spacing.xxs },
});
