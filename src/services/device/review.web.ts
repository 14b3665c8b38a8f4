import type { ReviewDialog } from './types';

/** The web app is in no store. */
export const review: ReviewDialog = { request: () => Promise.resolve(false) };
