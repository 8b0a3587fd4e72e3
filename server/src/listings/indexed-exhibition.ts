import type { ExhibitionSummary } from '../exhibitions/exhibition-summary.schemas.js';
import type { Period } from '../venues/local-time.js';

/** A published exhibition in the listing index. */
export interface IndexedExhibition extends Period {
  fairId: string | null;
  /** `DisplayFields` as JSON. One string takes far less memory than an object of many. */
  displayJson: string;
}

type DisplayFields = [
  id: string,
  title: string,
  artistNames: string,
  coverImageUrl: string | null,
  coverImageAspectRatio: number | null,
  coverImageColor: string | null,
  startDate: string,
  endDate: string,
  thumbsUp: number,
  thumbsDown: number,
];

export function encodeExhibition(summary: ExhibitionSummary): IndexedExhibition {
  const fields: DisplayFields = [
    summary.id,
    summary.title,
    summary.artistNames,
    summary.coverImageUrl,
    summary.coverImageAspectRatio,
    summary.coverImageColor,
    summary.startDate,
    summary.endDate,
    summary.thumbsUp,
    summary.thumbsDown,
  ];
  const { startsAt, endsAt, fairId } = summary;
  return { startsAt, endsAt, fairId, displayJson: JSON.stringify(fields) };
}

export function decodeExhibition(
  { startsAt, endsAt, fairId, displayJson }: IndexedExhibition,
  venue: { id: string; name: string },
): ExhibitionSummary {
  const [
    id,
    title,
    artistNames,
    coverImageUrl,
    coverImageAspectRatio,
    coverImageColor,
    startDate,
    endDate,
    thumbsUp,
    thumbsDown,
  ]: DisplayFields = JSON.parse(displayJson);
  return {
    id,
    venueId: venue.id,
    venueName: venue.name,
    fairId,
    title,
    artistNames,
    coverImageUrl,
    coverImageAspectRatio,
    coverImageColor,
    startDate,
    endDate,
    startsAt,
    endsAt,
    status: 'published',
    thumbsUp,
    thumbsDown,
  };
}
