import type { FieldValues, UseFormReturn } from 'react-hook-form';
import type { Saving } from './useSaving';

export type PageGuard = <Values extends FieldValues>(
  saving: Pick<Saving<Values>, 'failure' | 'wouldLoseTyping'>,
  /** Give it for a form that its address brings back. */
  form?: UseFormReturn<Values>,
) => void;

/** A phone has no page to close or reload. */
export const usePageGuard: PageGuard = () => undefined;
