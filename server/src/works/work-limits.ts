export const MIN_SIDE_CM = 0.1;
export const MAX_SIDE_CM = 10_000;
export const MAX_WALL_COUNT = 100;
export const MAX_WORK_COUNT = 1000;
export const MIN_YEAR = -50_000;
export const MAX_YEAR = 2200;
