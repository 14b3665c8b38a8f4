import {
  createContext,
  useContext,
  useEffect,
  useId,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

interface Outlets {
  setDialogs: Dispatch<SetStateAction<readonly string[]>>;
  top: string | undefined;
  question: ReactNode;
}

export const QuestionOutlets = createContext<Outlets | null>(null);

/** iOS shows a second modal only from inside the first, so the dialog on top draws any question that is asked. */
export function useQuestionOutlet(): { question: ReactNode; covered: boolean } {
  const id = useId();
  const outlets = useContext(QuestionOutlets);
  const setDialogs = outlets?.setDialogs;
  useEffect(() => {
    setDialogs?.((open) => [...open, id]);
    return () => setDialogs?.((open) => open.filter((other) => other !== id));
  }, [id, setDialogs]);
  const question = outlets?.top === id && outlets.question;
  return { question, covered: Boolean(question || (outlets?.top && outlets.top !== id)) };
}
