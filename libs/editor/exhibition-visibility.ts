import { formatDate } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

import type { EditorExhibition } from './types';

const texts = strings.editorExhibition.visibility;

/** Says when a saved exhibition is on the map. */
export function describeVisibility({ phase, startDate, endDate }: EditorExhibition): string {
  if (phase === 'draft' || phase === 'archived') return texts[phase];
  return texts[phase](formatDate(phase === 'upcoming' ? startDate : endDate));
}

/** Warns if publishing with these dates would not put the exhibition on the map today. */
export function describeDraftVisibility(startDate: string, endDate: string, today: string) {
  if (startDate > today) return texts.draftUpcoming(formatDate(startDate));
  return endDate && endDate < today ? texts.draftEnded : null;
}
