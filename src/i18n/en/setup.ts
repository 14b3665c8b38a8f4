export const setup = {
  title: 'Set up your business',
  startFailed: 'Could not open your books',
};
