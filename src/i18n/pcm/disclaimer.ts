import type { disclaimer as english } from '../en/disclaimer';

export const disclaimer: typeof english = {};
