export const wall = {
  position: (wallNumber: number, wallCount: number, size: string) =>
    `Wall ${wallNumber} of ${wallCount} · ${size}`,
  resetView: 'Reset view',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  overview: 'Works in hanging order',
  silhouette: (height: string) => `A person ${height} tall, for scale`,
  scaleBar: (length: string) => `Scale bar, ${length}`,
  backToExhibition: 'Back to the show',
  noWalls: {
    title: 'No walls yet',
    message: 'The venue hasn’t added its walls, so this show can only be seen in person.',
  },
  workPosition: (workNumber: number, workCount: number) => `${workNumber} of ${workCount}`,
  previousWork: 'Previous work',
  nextWork: 'Next work',
  missingWork: {
    title: 'No longer on the wall',
    message: 'This work has been taken out of the show.',
  },
  lengths: {
    centimeters: (value: number | string) => `${value} cm`,
    meters: (value: number | string) => `${value} m`,
    inches: (value: number | string) => `${value} in`,
    feet: (value: number | string) => `${value} ft`,
  },
};
