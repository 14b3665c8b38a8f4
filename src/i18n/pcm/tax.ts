import type { tax as english } from '../en/tax';

export const tax: typeof english = {};
