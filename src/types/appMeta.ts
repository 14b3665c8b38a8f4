import { z } from 'zod';
import * as stored from './stored';

export const LANGUAGES = ['en', 'pcm'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One row about this device. It is no part of the books, so no backup holds it. */
export const appMetaSchema = z.object({
  id: z.literal('device'),
  launchCount: z.int(),
  milestoneCount: z.int(),
  /** The highest milestone whose review prompt was shown. */
  reviewedMilestone: z.int(),
  lastReviewPromptAt: stored.instant.nullable(),
  lockEnabled: z.boolean(),
  language: z.enum(LANGUAGES),
  activeYearId: stored.id.nullable(),
  lastBackupAt: stored.instant.nullable(),
  changesSinceBackup: z.int(),
});
export type AppMeta = z.infer<typeof appMetaSchema>;
