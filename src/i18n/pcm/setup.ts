import type { setup as english } from '../en/setup';

export const setup: typeof english = {
  title: 'Set up your business',
  startFailed: 'Your books no gree open',
};
