import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

interface WallEmptyStateProps {
  exhibition: Schemas['Exhibition'];
  title: string;
  message: string;
}

/** Stands in for walls or a work that the exhibition does not have. */
export function WallEmptyState({ exhibition, title, message }: WallEmptyStateProps) {
  const router = useRouter();
  const action = {
    label: strings.wall.backToExhibition,
    onPress: () => router.dismissTo(`/exhibitions/${exhibition.id}`),
  };
  return (
    <>
      <ScreenHeader title={exhibition.title} />
      <ScrollBody>
        <EmptyState icon="images-outline" title={title} message={message} action={action} />
      </ScrollBody>
    </>
  );
}
