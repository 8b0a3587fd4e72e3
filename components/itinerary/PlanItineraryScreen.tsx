import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useBookmarks } from '@/hooks/bookmarks/use-bookmarks';
import {
  MAX_EXHIBITION_COUNT,
  useItineraryForm,
  type ItineraryForm,
} from '@/hooks/itinerary/use-itinerary-form';
import { useNearbyCandidates } from '@/hooks/itinerary/use-nearby-candidates';
import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';
import type { Candidate } from '@/libs/itinerary/candidates';

import { CandidateRow } from './CandidateRow';
import { ItineraryOptions } from './ItineraryOptions';

function CandidateSection({
  title,
  candidates,
  form,
}: {
  title: string;
  candidates: Candidate[];
  form: ItineraryForm;
}) {
  if (candidates.length === 0) return null;
  return (
    <Section label={title}>
      <ListGroup>
        {candidates.map((candidate) => (
          <CandidateRow
            key={candidate.exhibition.id}
            candidate={candidate}
            isSelected={form.isSelected(candidate.exhibition.id)}
            onToggle={() => form.toggleCandidate(candidate)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

export function PlanItineraryScreen() {
  const bookmarked = useBookmarks().map((exhibition) => ({ exhibition, venue: exhibition.venue }));
  const nearbyQuery = useNearbyCandidates();
  const form = useItineraryForm(bookmarked);
  useLocationTracking();

  const texts = strings.itinerary;
  const bookmarkedIds = new Set(bookmarked.map(({ exhibition }) => exhibition.id));
  const nearby = (nearbyQuery.data ?? []).filter(
    ({ exhibition }) => !bookmarkedIds.has(exhibition.id),
  );
  const hasNoCandidates =
    bookmarked.length + nearby.length === 0 && !nearbyQuery.isLoading && !nearbyQuery.error;

  return (
    <Screen>
      <ScreenHeader title={texts.planItinerary} />
      <ScrollBody>
        <Text color="textSecondary">{texts.choose(MAX_EXHIBITION_COUNT)}</Text>
        <ItineraryOptions form={form} />
        <CandidateSection title={strings.bookmarks.title} candidates={bookmarked} form={form} />
        <CandidateSection title={texts.nearby} candidates={nearby} form={form} />
        {nearbyQuery.isLoading && (
          <PlaceholderGroup>
            <Placeholder height={72} />
            <Placeholder height={72} />
          </PlaceholderGroup>
        )}
        {nearbyQuery.error && (
          <Notice
            tone="error"
            title={texts.nearbyFailed}
            message={getErrorMessage(nearbyQuery.error)}
            actions={[{ label: strings.common.retry, onPress: () => void nearbyQuery.refetch() }]}
          />
        )}
        {hasNoCandidates && <Notice icon="bookmark-outline" message={texts.noCandidates} />}
      </ScrollBody>
      <ActionBar>
        {form.error && <Notice tone="error" message={getErrorMessage(form.error)} />}
        <Button
          variant="primary"
          size="large"
          label={texts.submit(form.selectedCount)}
          disabled={form.selectedCount === 0}
          loading={form.isPlanning}
          onPress={form.submit}
        />
      </ActionBar>
    </Screen>
  );
}
