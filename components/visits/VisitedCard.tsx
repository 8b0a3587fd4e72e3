import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useOpenComposer } from '@/hooks/reviews/use-open-composer';
import { useVisitDescription } from '@/hooks/visits/use-visit-description';
import { strings } from '@/libs/i18n/strings';
import type { VisitEntry } from '@/libs/visits/visit-entries';

import { PanelCard } from './PanelCard';
import { WaitingTag } from './WaitingTag';

export function VisitedCard({ entry }: { entry: VisitEntry }) {
  const description = useVisitDescription(entry.arrivedAt);
  const openComposer = useOpenComposer(entry.exhibition.id);
  return (
    <PanelCard
      icon={<Icon name="checkmark-circle" color="success" />}
      button={
        entry.review ? (
          <Button size="small" label={strings.reviews.edit} onPress={openComposer} />
        ) : (
          <Button variant="primary" label={strings.reviews.rate} onPress={openComposer} />
        )
      }>
      <Text>{description}</Text>
      <WaitingTag exhibitionId={entry.exhibition.id} />
    </PanelCard>
  );
}
