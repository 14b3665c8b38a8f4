import type { Persistence } from './types';

export const persistence: Persistence = { request: () => navigator.storage.persist() };
