import { IconButton } from '@/components/ui/IconButton';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import type { Schemas } from '@/libs/api/types';
import { playSelectionHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

export function BookmarkButton({ exhibition }: { exhibition: Schemas['Exhibition'] }) {
  const { bookmarks } = useAppServices().stores;
  const isBookmarked = useAppStore('bookmarks', (state) => exhibition.id in state.exhibitions);

  function toggleBookmark() {
    playSelectionHaptic();
    if (isBookmarked) bookmarks.getState().removeBookmark(exhibition.id);
    else bookmarks.getState().putBookmark(exhibition);
  }

  return (
    <IconButton
      icon={isBookmarked ? 'bookmark' : 'bookmark-outline'}
      color={isBookmarked ? 'accentText' : 'text'}
      label={isBookmarked ? strings.bookmarks.remove : strings.bookmarks.add}
      onPress={toggleBookmark}
    />
  );
}
