import type { assets as english } from '../en/assets';

export const assets: typeof english = {};
