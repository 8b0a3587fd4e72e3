import Ionicons from '@expo/vector-icons/Ionicons';

import { sizes, type ColorName } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({ name, size = sizes.icon, color = 'text' }: IconProps) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
