import { useMutation } from '@tanstack/react-query';

import { useShowDialog, useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';

/** Opens a mail to the operator, or shows the address on a phone without a mail app. */
export function useContactSupport(): (subject: string) => void {
  const { api, adapters } = useAppServices();
  const showDialog = useShowDialog();
  const showToast = useShowToast();

  return useMutation({
    async mutationFn(subject: string) {
      const { supportEmail } = await unwrapResponse(api.GET('/support'));
      const mailUrl = `mailto:${supportEmail}?subject=${encodeURIComponent(subject)}`;
      await adapters.system.openUrl(mailUrl).catch(() =>
        showDialog({
          title: strings.account.support.noMailApp,
          message: strings.account.support.writeTo(supportEmail),
          actions: [],
          cancelLabel: strings.common.close,
        }),
      );
    },
    onError: (error) => showToast(getErrorMessage(error)),
  }).mutate;
}
