import { IconButton } from '@/components/ui/IconButton';
import { strings } from '@/libs/i18n/strings';

const DIRECTIONS = [
  { name: 'left', icon: 'arrow-back', right: -1, up: 0 },
  { name: 'right', icon: 'arrow-forward', right: 1, up: 0 },
  { name: 'up', icon: 'arrow-up', right: 0, up: 1 },
  { name: 'down', icon: 'arrow-down', right: 0, up: -1 },
] as const;

interface DirectionButtonsProps {
  /** Each argument is -1, 0 or 1. */
  onStep: (right: number, up: number) => void;
  isHorizontalOnly?: boolean;
}

/** The alternative to dragging, for screen readers, switch control and exact steps. */
export function DirectionButtons({ onStep, isHorizontalOnly }: DirectionButtonsProps) {
  return DIRECTIONS.map(({ name, icon, right, up }) => (
    <IconButton
      key={name}
      icon={icon}
      label={strings.editorExhibition.walls.directions[name]}
      disabled={isHorizontalOnly && up !== 0}
      onPress={() => onStep(right, up)}
    />
  ));
}
