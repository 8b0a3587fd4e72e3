import { StepLayout } from '@/components/account/StepLayout';
import { Button } from '@/components/ui/Button';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-navigation';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { strings } from '@/libs/i18n/strings';

/** Replaces City Search for a guest who has not allowed location. */
export function SearchAccessPrompt() {
  const openSignIn = useOpenSignIn();
  const { action } = useLocationPermission();
  return (
    <StepLayout
      icon="navigate-outline"
      {...strings.search.noLocation}
      actions={
        <>
          <Button
            variant="primary"
            size="large"
            label={strings.account.signIn}
            onPress={openSignIn}
          />
          <Button {...action} />
        </>
      }
    />
  );
}
