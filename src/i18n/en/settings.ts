export const settings = {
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
