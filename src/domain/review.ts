import type { AppMeta } from '../types/appMeta';

const REVIEW_MILESTONES = [10, 50, 150];
const COOLDOWN_MS = 90 * 24 * 60 * 60 * 1000;

type ReviewHistory = Pick<AppMeta, 'milestoneCount' | 'reviewedMilestone' | 'lastReviewPromptAt'>;

/**
 * The milestone to ask for a store review at now, or null. One that was passed during the cooldown, or while
 * the dialog was unavailable, stays due until it has been shown.
 */
export function reviewDue(history: ReviewHistory, now: Date): number | null {
  const { milestoneCount, reviewedMilestone, lastReviewPromptAt } = history;
  if (lastReviewPromptAt !== null && now.getTime() - Date.parse(lastReviewPromptAt) < COOLDOWN_MS)
    return null;
  const reached = Math.max(0, ...REVIEW_MILESTONES.filter((milestone) => milestone <= milestoneCount));
  return reached > reviewedMilestone ? reached : null;
}
