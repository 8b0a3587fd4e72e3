import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-navigation';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { strings } from '@/libs/i18n/strings';

const texts = strings.map.location;

/** What the location permission lacks and the actions that help, or null when it lacks nothing. */
export function useLocationPrompt() {
  const { permission, isApproximate, action } = useLocationPermission();
  const isGuest = useCurrentUser() === null;
  const openSignIn = useOpenSignIn();

  if (permission?.status === 'undetermined') {
    return { title: texts.undeterminedTitle, message: texts.undetermined, actions: [action] };
  }
  if (permission?.status === 'denied') {
    const signInAction = { label: strings.account.signIn, onPress: openSignIn };
    return isGuest
      ? { title: texts.deniedTitle, message: texts.deniedGuest, actions: [action, signInAction] }
      : { title: texts.deniedTitle, message: texts.denied, actions: [action] };
  }
  return isApproximate
    ? { title: texts.approximateTitle, message: texts.approximate, actions: [action] }
    : null;
}
