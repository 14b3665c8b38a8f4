import type { Persistence } from './types';

/** A phone never evicts an app's documents. */
export const persistence: Persistence = { request: () => Promise.resolve(true) };
