import type { rules as english } from '../en/rules';

export const rules: typeof english = {};
