import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { hasStatus } from '@/libs/api/api-error';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';

import { getReviewsQueryKey } from './use-reviews-query';

export function useReportReview(exhibitionId: string) {
  const { api } = useAppServices();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (reviewId: string) =>
      unwrapResponse(api.POST('/reviews/{id}/report', { params: { path: { id: reviewId } } })),
    onSettled(_data, error) {
      // A 404 means that the author has deleted the review meanwhile.
      if (error && !hasStatus(error, 404)) return showToast(getErrorMessage(error));
      showToast(strings.reviews.reported);
      return queryClient.invalidateQueries({ queryKey: getReviewsQueryKey(exhibitionId) });
    },
  });
}
