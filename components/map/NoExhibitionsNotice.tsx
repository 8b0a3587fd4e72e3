import { Notice } from '@/components/ui/Notice';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

export function NoExhibitionsNotice() {
  const isFiltered = useAppStore('map', (state) => state.filter !== 'all');
  const resetFilters = useAppStore('map', (state) => state.resetFilters);
  if (!isFiltered) return <Notice message={strings.map.sheet.noExhibitions} />;
  return (
    <Notice
      message={strings.map.sheet.noMatchingExhibitions}
      actions={[{ label: strings.map.showAll, onPress: resetFilters }]}
    />
  );
}
