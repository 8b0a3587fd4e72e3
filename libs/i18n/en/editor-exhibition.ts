import { formatCount } from '../format-count';
import { editorForm } from './editor-form';
import { editorImage } from './editor-image';
import { editorWalls } from './editor-walls';
import { editorWork } from './editor-work';

export const editorExhibition = {
  form: editorForm,
  image: editorImage,
  walls: editorWalls,
  work: editorWork,

  unavailable: {
    title: 'You can’t edit this',
    message: 'It belongs to a venue that you don’t edit, or it has been deleted.',
    action: 'Go back',
  },
  signedOut: {
    title: 'Sign in to edit',
    message: 'Venues and their shows are kept up to date by their editors.',
    action: 'Sign in',
  },

  newHeading: 'New exhibition',
  editHeading: 'Edit exhibition',
  title: 'Title',
  titleRequired: 'Give the exhibition a title.',
  startDate: 'Opens',
  endDate: 'Closes',
  fair: {
    label: 'Part of a fair (optional)',
    editionLabel: 'Edition of the fair',
    editionRequired: 'Choose an edition. If there is none, add one to the venue first.',
    none: 'None',
    hintWithout: 'Listed under Independent on the map.',
    hintWith:
      'Listed among the fair’s exhibitors and under Fair participants while the fair is on, instead of under Independent.',
    booth: (fairName: string) => `This booth is listed among the exhibitors of ${fairName}.`,
    loadFailed: 'The fairs didn’t load.',
  },
  about: 'About the show',
  text: 'Exhibition text (optional)',
  artists: 'Artists (optional)',
  artistsHint: 'Leave empty to name the artists of the works.',
  cover: 'Cover image (optional)',
  coverHint: 'Without one, the first picture among the works is used.',

  phases: { draft: 'Draft', upcoming: 'Upcoming', current: 'On now', archived: 'Archived' },
  visibility: {
    draft: 'It’s a draft, so only this venue’s editors can see it.',
    draftUpcoming: (date: string) => `Once published, it appears on the map on ${date}.`,
    draftEnded: 'These dates are over, so publishing won’t put it on the map.',
    upcoming: (date: string) => `It appears on the map on ${date}.`,
    current: (date: string) => `It’s on the map until ${date}.`,
    archived: 'It has closed, so it isn’t on the map. A later closing date puts it back.',
  },
  preview: 'Preview',
  publish: 'Publish',
  published: (visibility: string) => `Published. ${visibility}`,
  save: 'Save',
  saveDraft: 'Save draft',
  saveChanges: 'Save changes',
  saved: 'Saved.',
  saveBeforePreview: {
    title: 'Save before the preview?',
    message: 'This exhibition is published, so visitors will see your changes too.',
    confirmLabel: 'Save and preview',
  },
  unpublish: {
    action: 'Unpublish',
    title: 'Unpublish this exhibition?',
    message: 'It leaves the map and becomes a draft. You can publish it again at any time.',
    done: 'Unpublished. It’s a draft now.',
  },
  remove: {
    action: 'Delete exhibition',
    title: (title: string) => `Delete “${title}”?`,
    message: (wallCount: number, workCount: number) =>
      `${wallCount > 0 ? `Its ${formatCount(wallCount, 'wall')} and ${formatCount(workCount, 'work')} go with it, and its` : 'Its'} reviews are hidden. This can’t be undone.`,
    done: 'Exhibition deleted.',
  },
};
