import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-navigation';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { strings } from '@/libs/i18n/strings';

const text = strings.map.location;

/** What the location permission lacks and the actions that help, or null when it lacks nothing. */
export function useLocationPrompt() {
  const { permission, isApproximate, action } = useLocationPermission();
  const isGuest = useCurrentUser() === null;
  const openSignIn = useOpenSignIn();

  if (permission?.status === 'undetermined') {
    return { title: text.undeterminedTitle, message: text.undetermined, actions: [action] };
  }
  if (permission?.status === 'denied') {
    const signInAction = { label: strings.map.signIn, onPress: openSignIn };
    return isGuest
      ? { title: text.deniedTitle, message: text.deniedGuest, actions: [action, signInAction] }
      : { title: text.deniedTitle, message: text.denied, actions: [action] };
  }
  return isApproximate
    ? { title: text.approximateTitle, message: text.approximate, actions: [action] }
    : null;
}
