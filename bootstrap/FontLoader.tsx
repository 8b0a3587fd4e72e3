// Imported by subpath: each package's index would bundle all of its font files.
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_400Regular_Italic } from '@expo-google-fonts/dm-sans/400Regular_Italic';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { DMSerifDisplay_400Regular } from '@expo-google-fonts/dm-serif-display/400Regular';
import { DMSerifDisplay_400Regular_Italic } from '@expo-google-fonts/dm-serif-display/400Regular_Italic';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';

import { fonts } from '@/constants/theme';

/** Holds the splash screen until the fonts are in. If they fail, the app runs in the system's font. */
export function FontLoader({ children }: { children: ReactNode }) {
  const [isLoaded, error] = useFonts({
    ...Ionicons.font,
    [fonts.sans]: DMSans_400Regular,
    [fonts.sansItalic]: DMSans_400Regular_Italic,
    [fonts.sansBold]: DMSans_600SemiBold,
    [fonts.serif]: DMSerifDisplay_400Regular,
    [fonts.serifItalic]: DMSerifDisplay_400Regular_Italic,
  });
  const isSettled = isLoaded || error !== null;

  useEffect(() => {
    if (isSettled) void SplashScreen.hideAsync();
  }, [isSettled]);

  return isSettled ? children : null;
}
