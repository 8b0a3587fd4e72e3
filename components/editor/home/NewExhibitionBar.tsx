import { useRouter } from 'expo-router';
import { useState } from 'react';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import type { Schemas } from '@/libs/api/types';
import { toVenueOption } from '@/libs/editor/listings';
import { strings } from '@/libs/i18n/strings';

import { OptionPicker } from '../form/OptionPicker';

const texts = strings.editorVenue.home;

/** Asks for the venue only when there are several. */
export function NewExhibitionBar({ venues }: { venues: Schemas['EditorVenue'][] }) {
  const router = useRouter();
  const [isChoosing, setIsChoosing] = useState(false);
  const onlyVenue = venues.length === 1 ? venues[0] : undefined;
  const openForm = (venueId: string) => router.push(`/editor/exhibitions/new?venueId=${venueId}`);
  return (
    <ActionBar>
      <Button
        variant="primary"
        size="large"
        icon="add"
        label={texts.newExhibition}
        onPress={() => (onlyVenue ? openForm(onlyVenue.id) : setIsChoosing(true))}
      />
      {isChoosing && (
        <OptionPicker
          title={texts.chooseVenue}
          options={venues.map(toVenueOption)}
          onSelect={openForm}
          onClose={() => setIsChoosing(false)}
        />
      )}
    </ActionBar>
  );
}
