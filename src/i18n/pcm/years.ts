import type { years as english } from '../en/years';

export const years: typeof english = {};
