import type { Job } from './scheduler.js';

export const jobs: Job[] = [];
