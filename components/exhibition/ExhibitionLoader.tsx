import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useExhibitionQuery } from '@/hooks/exhibition/use-exhibition-query';
import { isNotFoundError } from '@/libs/api/api-error';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

interface ExhibitionLoaderProps {
  exhibitionId: string;
  placeholder: ReactNode;
  children: (exhibition: Schemas['Exhibition']) => ReactNode;
}

/** A screen that needs an exhibition, with its loading, error and not-found states. */
export function ExhibitionLoader({ exhibitionId, placeholder, children }: ExhibitionLoaderProps) {
  const router = useRouter();
  const { data: exhibition, error, isFetching, refetch } = useExhibitionQuery(exhibitionId);
  // This takes precedence over a cached copy.
  const isNotFound = isNotFoundError(error);
  if (exhibition && !isNotFound) return <Screen>{children(exhibition)}</Screen>;

  const { action, ...notFoundTexts } = strings.exhibition.notFound;
  return (
    <ScrollScreen>
      {isNotFound ? (
        <EmptyState
          icon="eye-off-outline"
          {...notFoundTexts}
          action={{ label: action, onPress: () => router.dismissTo('/') }}
        />
      ) : error && !isFetching ? (
        <ErrorState error={error} onRetry={refetch} />
      ) : (
        placeholder
      )}
    </ScrollScreen>
  );
}
