import { View } from 'react-native';

import { useTheme } from '@/hooks/ui/use-theme';

export function Divider() {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.outline }} />;
}
