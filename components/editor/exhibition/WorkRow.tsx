import { CoverThumbnail } from '@/components/exhibition/CoverThumbnail';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { sizes } from '@/constants/theme';
import type { EditorWork } from '@/libs/editor/types';
import type { WorkFlags } from '@/libs/editor/work-flags';
import { describeWorkStatus } from '@/libs/editor/work-status';

interface WorkRowProps {
  work: EditorWork;
  flags: WorkFlags;
  onPress: () => void;
}

export function WorkRow({ work, flags, onPress }: WorkRowProps) {
  const isFlagged = flags.has(work.id);
  const cover = {
    coverImageUrl: work.imageUrl,
    coverImageAspectRatio: work.imageAspectRatio,
    coverImageColor: work.imageColor,
  };
  return (
    <ListRow
      title={work.title}
      subtitle={describeWorkStatus(work, flags)}
      subtitleColor={isFlagged ? 'accentText' : undefined}
      leading={<CoverThumbnail cover={cover} size={sizes.touchTarget} />}
      trailing={isFlagged ? <Icon name="alert-circle" color="accentText" /> : undefined}
      onPress={onPress}
    />
  );
}
