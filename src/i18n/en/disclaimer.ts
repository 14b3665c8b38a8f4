export const disclaimer = {
  title: 'About these estimates',
  short:
    'These figures are estimates. Check them with the tax authorities or a certified professional before you file.',
  readMore: 'Opens the full disclaimer',
};
