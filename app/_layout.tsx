import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { StyleSheet, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';
import { useTheme } from '@/hooks/ui/use-theme';
import { useAppStore } from '@/hooks/use-app-services';

export { CrashScreen as ErrorBoundary } from '@/components/navigation/CrashScreen';

/** Puts the map under a screen that a deep link opens, so that Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  const { scheme, colors } = useTheme();
  const isDialogOpen = useAppStore('overlay', (state) => state.dialog !== null);
  return (
    <SafeAreaProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View collapsable={false} aria-hidden={isDialogOpen} style={styles.screens}>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.page },
            // iOS 26 goes back on a swipe anywhere, and yields only to scroll views: not to a map,
            // a wall or a crop frame. The swipe from the edge remains.
            fullScreenGestureEnabled: false,
          }}
        />
      </View>
      <ToastHost />
      <DialogHost />
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({ screens: { flex: 1 } });
