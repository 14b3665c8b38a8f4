import type { disclaimer as english } from '../en/disclaimer';

export const disclaimer: typeof english = {
  title: 'About these estimates',
  short: 'These figures na estimate. Check dem with tax office or certified professional before you file.',
  readMore: 'E go open the full disclaimer',
};
