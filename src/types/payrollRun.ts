import { z } from 'zod';
import { STATES } from './states';
import * as stored from './stored';

/** What a locked run owes for the staff who live in one state. The tax engine reads these, never the slips. */
const stateTotalsSchema = z.object({
  state: z.enum(STATES).nullable(),
  employees: z.int().min(0),
  paye: stored.signedAmount,
  /** This and `nhis` hold the employees' share and the employer's together. */
  pension: stored.signedAmount,
  nhf: stored.signedAmount,
  nhis: stored.signedAmount,
});
export type StateTotals = z.infer<typeof stateTotalsSchema>;

export const payrollRunSchema = z.object({
  id: stored.id,
  month: stored.month,
  status: z.enum(['draft', 'locked']),
  /** Null, and `totals` empty, until it is locked. */
  ruleVersion: z.string().nullable(),
  totals: z.array(stateTotalsSchema),
  createdAt: stored.instant,
});
export type PayrollRun = z.infer<typeof payrollRunSchema>;
