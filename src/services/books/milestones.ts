import { reviewDue } from '../../domain/review';
import type { Device } from '../device/types';
import { updateAppMeta } from './appMeta';
import type { Books } from './books';

// The store's dialog can stay open while more milestones arrive, and must not be asked for twice.
const asking = new WeakSet<Books>();

async function askIfDue(books: Books, { review }: Pick<Device, 'review'>): Promise<void> {
  const meta = await updateAppMeta(books, ({ milestoneCount }) => ({ milestoneCount: milestoneCount + 1 }));
  const milestone = reviewDue(meta, books.now());
  if (milestone === null || asking.has(books)) return;
  asking.add(books);
  try {
    if (!(await review.request())) return;
    const lastReviewPromptAt = books.now().toISOString();
    await updateAppMeta(books, () => ({ reviewedMilestone: milestone, lastReviewPromptAt }));
  } finally {
    asking.delete(books);
  }
}

// What was counted has already succeeded, and must not look failed because a counter could not be kept.
const logOnly = (error: unknown): void => console.warn('A usage counter was not updated.', error);

/** Call after a saved transaction, a completed export or an import. It never rejects, and need not be awaited. */
export const countMilestone = (books: Books, device: Pick<Device, 'review'>): Promise<void> =>
  askIfDue(books, device).catch(logOnly);

export const countLaunch = (books: Books): Promise<void> =>
  updateAppMeta(books, ({ launchCount }) => ({ launchCount: launchCount + 1 })).then(
    () => undefined,
    logOnly,
  );
