import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  profile: {
    title: 'Business profile',
  },
  opening: {
    title: 'Opening balances',
  },
  vat: {
    title: 'VAT registration',
  },
  language: {
    title: 'Language',
  },
  lock: {
    title: 'Device lock',
  },
};
