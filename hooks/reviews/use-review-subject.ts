import { useState } from 'react';

import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useExhibitionQuery } from '@/hooks/exhibition/use-exhibition-query';
import { useVisitEntries } from '@/hooks/visits/use-visit-entries';
import { useVisitEntry } from '@/hooks/visits/use-visit-entry';
import { findVisitEntry, type VisitEntry } from '@/libs/visits/visit-entries';

export interface ReviewSubject {
  userId: string;
  entry: VisitEntry;
}

/**
 * The visit that the composer reviews, from the exhibition or else from My Visits. The first one
 * found is kept, so that a refused visit or an expired session cannot take away what is being typed.
 */
export function useReviewSubject(exhibitionId: string) {
  const user = useCurrentUser();
  const exhibitionQuery = useExhibitionQuery(exhibitionId);
  const { entries } = useVisitEntries();
  const entry = useVisitEntry(exhibitionQuery.data) ?? findVisitEntry(entries, exhibitionId);
  const [subject, setSubject] = useState<ReviewSubject>();
  if (!subject && user && entry) setSubject({ userId: user.id, entry });
  return { subject, isSignedIn: user !== null, exhibitionQuery };
}
