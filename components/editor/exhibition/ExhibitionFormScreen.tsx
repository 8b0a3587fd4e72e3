import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useState } from 'react';

import { useEditorExhibitionQuery } from '@/hooks/editor/use-editor-exhibition-query';
import { useEditorListingsQuery } from '@/hooks/editor/use-editor-listings-query';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { NotEditableScreen } from '../LockedScreens';
import { ExhibitionForm } from './ExhibitionForm';

const texts = strings.editorExhibition;

interface ExhibitionFormScreenProps {
  /** An exhibition's id, or 'new' together with `venueId`. */
  routeId: string;
  venueId?: string;
}

/** The form stays mounted when its first save gives the route the exhibition's id. */
export function ExhibitionFormScreen({ routeId, venueId }: ExhibitionFormScreenProps) {
  const navigation = useNavigation<{ setParams: (params: { id: string }) => void }>();
  const [newId] = useState(randomUUID);
  const isNew = routeId === 'new';
  const exhibitionId = isNew ? newId : routeId;
  const listingsQuery = useEditorListingsQuery();
  const exhibitionQuery = useEditorExhibitionQuery(exhibitionId, !isNew);
  const exhibition = exhibitionQuery.data;
  const title = isNew ? texts.newHeading : texts.editHeading;

  return (
    <EditorLoader<unknown>
      title={title}
      query={isNew || exhibition ? listingsQuery : exhibitionQuery}>
      {() => {
        const venues = listingsQuery.data?.venues;
        const venue = venues?.find(({ id }) => id === (exhibition?.venueId ?? venueId));
        if (!venue) return <NotEditableScreen title={title} />;
        return (
          <ExhibitionForm
            key={exhibitionId}
            exhibitionId={exhibitionId}
            exhibition={exhibition}
            venue={venue}
            onCreated={() => navigation.setParams({ id: exhibitionId })}
          />
        );
      }}
    </EditorLoader>
  );
}
