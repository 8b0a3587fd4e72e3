import { Button } from '@/components/ui/Button';
import { useEvenLayout } from '@/hooks/editor/use-even-layout';
import type { EditorWall } from '@/libs/editor/types';
import { strings } from '@/libs/i18n/strings';

interface EvenLayoutButtonProps {
  wall: EditorWall;
  size: 'small' | 'large';
  onApplied?: () => void;
}

export function EvenLayoutButton({ wall, size, onApplied }: EvenLayoutButtonProps) {
  const { applyEvenLayout, isApplying } = useEvenLayout(wall, onApplied);
  return (
    <Button
      size={size}
      label={strings.editorExhibition.walls.evenLayout.confirmLabel}
      loading={isApplying}
      onPress={applyEvenLayout}
    />
  );
}
