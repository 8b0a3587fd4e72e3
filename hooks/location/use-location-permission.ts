import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

/** The permission, and the one action that improves it: the system's prompt, or else its settings. */
export function useLocationPermission() {
  const { system } = useAppServices().adapters;
  const permission = useAppStore('location', (state) => state.permission);
  const requestPermission = useAppStore('location', (state) => state.requestPermission);

  const isGranted = permission?.status === 'granted';
  // iOS never prompts again for precision once any location is granted.
  const needsSettings = isGranted || permission?.canAskAgain === false;
  const promptLabel = needsSettings ? strings.location.openSettings : strings.location.allow;

  return {
    permission,
    isGranted,
    isApproximate: isGranted && !permission.isPrecise,
    action: {
      label: isGranted ? strings.location.allowPrecise : promptLabel,
      onPress: () => void (needsSettings ? system.openSettings() : requestPermission()),
    },
  };
}
