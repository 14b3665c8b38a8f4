import { isAvailableAsync, requestReview } from 'expo-store-review';
import type { ReviewDialog } from './types';

export const review: ReviewDialog = {
  async request() {
    if (!(await isAvailableAsync())) return false;
    // The Play Store rejects when it will not show the dialog, which is an answer and not a fault.
    return requestReview().then(
      () => true,
      () => false,
    );
  },
};
