import { createContext, useContext } from 'react';

export interface Answer<Value> {
  value: Value;
  label: string;
  kind?: 'primary' | 'secondary' | 'danger';
}

interface Wording {
  title: string;
  text?: string;
  /** Points listed under the text. */
  points?: readonly string[];
  cancelLabel?: string;
}

export interface Question<Value> extends Wording {
  choices: readonly Answer<Value>[];
}

export interface Confirmation extends Wording {
  confirmLabel: string;
  danger?: boolean;
}

export interface ToastAction {
  label: string;
  onPress: () => unknown;
}

export interface Feedback {
  confirm: (confirmation: Confirmation) => Promise<boolean>;
  choose: <Value>(question: Question<Value>) => Promise<Value | null>;
  toast: (text: string, action?: ToastAction) => void;
  /** Says why something failed, unless the user called it off. */
  showFailure: (error: unknown) => void;
}

export const FeedbackContext = createContext<Feedback | null>(null);

export function useFeedback(): Feedback {
  const feedback = useContext(FeedbackContext);
  if (!feedback) throw new Error('FeedbackProvider is missing above this component.');
  return feedback;
}

/** `if (await confirm({ title, text, confirmLabel, danger: true })) …` */
export const useConfirm = (): Feedback['confirm'] => useFeedback().confirm;

/** `toast('Deleted', { label: 'Undo', onPress })` */
export const useToast = (): Feedback['toast'] => useFeedback().toast;
