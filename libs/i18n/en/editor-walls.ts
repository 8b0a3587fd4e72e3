import { limits } from '@/libs/api/generated/limits';

import { formatCount } from '../format-count';

export const editorWalls = {
  heading: 'Walls and works',
  name: (position: number) => `Wall ${position}`,
  size: (width: string, height: string) => `${width} × ${height} cm`,
  workCount: (count: number) => formatCount(count, 'work'),
  empty:
    'Add works or import your checklist, and they are hung at true scale. You can also publish without them.',
  emptyWall: 'Nothing hangs on this wall yet.',
  addWork: 'Add work',
  addWall: 'Add wall',
  editWall: 'Edit wall',
  importChecklist: 'Import checklist',
  findWork: 'Find a work',
  allOnWall: (count: number) => `All ${count} works on this wall`,
  flagged: (count: number) => `${formatCount(count, 'work needs', 'works need')} attention`,
  flags: {
    missingDimensions: 'No size yet, so it is not on the wall',
    beyondEdge: 'Reaches past the edge of the wall',
    overlap: 'Overlaps another work',
    missingImage: 'No image yet',
  },
  unscaled: 'Listed, not hung',
  errors: {
    too_many_walls: `An exhibition can have up to ${limits.maxWallCount} walls.`,
    too_many_works: `An exhibition can have up to ${limits.maxWorkCount} works.`,
  },
  form: {
    newHeading: 'New wall',
    position: (wallCount: number) => `Position among the walls (1 to ${wallCount})`,
    positionInvalid: (wallCount: number) => `Enter a number from 1 to ${wallCount}.`,
    save: 'Save wall',
  },
  remove: {
    action: 'Delete wall',
    title: (name: string) => `Delete ${name}?`,
    message: (workCount: number) =>
      workCount > 0
        ? `The ${formatCount(workCount, 'work')} on it will be deleted too. This can’t be undone.`
        : 'Nothing hangs on it.',
  },
  evenLayout: {
    confirmLabel: 'Hang evenly',
    title: 'Hang this wall evenly?',
    message:
      'The works keep their order and get equal gaps, with centres at 150 cm. This replaces the positions that you set by hand.',
  },
  layout: {
    open: 'Arrange',
    heading: (wallName: string) => `Arrange ${wallName}`,
    hint: 'Drag a work to move it. Pinch to zoom.',
    empty: 'Works appear here once they have a height and a width.',
    previousWork: 'Previous work',
    nextWork: 'Next work',
    position: (leftCm: number, centerCm: number) =>
      `${leftCm} cm from the left, centre at ${centerCm} cm`,
    step: 'Distance for each tap',
    stepSize: (stepCm: number) => `${stepCm} cm`,
    moveToWall: 'Move to wall',
    moved: (title: string, wallName: string) => `“${title}” moved to ${wallName}.`,
    editWork: 'Edit work',
    save: 'Save',
  },
  directions: { left: 'Move left', right: 'Move right', up: 'Move up', down: 'Move down' },
};
