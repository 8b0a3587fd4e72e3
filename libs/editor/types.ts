import type { Schemas } from '@/libs/api/types';

export type EditorExhibition = Schemas['EditorExhibition'];
export type EditorVenue = Schemas['EditorVenue'];
export type EditorWall = Schemas['EditorWall'];
export type EditorWork = Schemas['EditorWork'];
