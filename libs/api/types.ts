import type { components } from './generated/schema';

/** The server's named schemas, for example `Schemas['Exhibition']`. */
export type Schemas = components['schemas'];
