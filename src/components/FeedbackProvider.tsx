import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { FeedbackContext, type Feedback, type Question } from '../contexts/feedback';
import { i18n } from '../i18n';
import { useT } from '../i18n/useT';
import { Declined } from '../services/books/books';
import { reasonFor, type Translate } from '../types/message';
import { Bullets } from './Bullets';
import { Button } from './Button';
import { Dialog } from './Dialog';
import { QuestionOutlets } from './questionOutlet';
import { Text } from './Text';
import { Toast, type ToastContent } from './Toast';

interface Asked {
  question: Question<unknown>;
  answer: (value: unknown) => void;
}

function QuestionDialog({ question, answer }: Asked): ReactElement {
  const t = useT();
  const { title, text, points, choices, cancelLabel = t('common.cancel') } = question;
  const buttons = (
    <>
      <Button grow kind="secondary" label={cancelLabel} onPress={() => answer(null)} />
      {choices.map(({ value, label, kind }) => (
        <Button grow key={label} kind={kind} label={label} onPress={() => answer(value)} />
      ))}
    </>
  );
  return (
    <Dialog title={title} onClose={() => answer(null)} actions={buttons} wordsOnly>
      {text ? <Text tone="neutral">{text}</Text> : null}
      {points && <Bullets points={points} />}
    </Dialog>
  );
}

/** Draws the questions, failures and toasts that `useFeedback` asks for. */
export function FeedbackProvider({ children }: { children: ReactNode }): ReactElement {
  const [queue, setQueue] = useState<readonly Asked[]>([]);
  const [dialogs, setDialogs] = useState<readonly string[]>([]);
  const [toast, setToast] = useState<ToastContent | null>(null);

  const feedback = useMemo((): Feedback => {
    const t = i18n.t as Translate;
    const choose = <Value,>(question: Question<Value>): Promise<Value | null> =>
      new Promise((resolve) => {
        const asked: Asked = {
          question,
          answer: (value) => {
            setQueue((waiting) => waiting.filter((other) => other !== asked));
            resolve(value as Value | null);
          },
        };
        setQueue((waiting) => [...waiting, asked]);
      });
    return {
      choose,
      confirm: async ({ confirmLabel, danger, ...wording }) => {
        const yes = { value: true, label: confirmLabel, kind: danger ? 'danger' : 'primary' } as const;
        return (await choose({ ...wording, choices: [yes] })) === true;
      },
      toast: (text, action) => setToast({ text, action }),
      showFailure: (error) => {
        if (error instanceof Declined) return;
        const { key, values } = reasonFor(error);
        void choose({
          title: t('common.failed'),
          text: t(key, values),
          cancelLabel: t('common.ok'),
          choices: [],
        });
      },
    };
  }, []);

  const question = queue[0] && (
    <QuestionOutlets value={null}>
      <QuestionDialog {...queue[0]} />
    </QuestionOutlets>
  );
  return (
    <FeedbackContext value={feedback}>
      <QuestionOutlets value={{ setDialogs, top: dialogs.at(-1), question }}>{children}</QuestionOutlets>
      <Toast content={toast} onDone={setToast} />
      {dialogs.length === 0 && question}
    </FeedbackContext>
  );
}
