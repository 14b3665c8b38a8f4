import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useRef, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { type ScrollView, useWindowDimensions, type View } from 'react-native';
import { useT } from '../../i18n/useT';
import { space, useIsCramped, useIsWide, useViewport } from '../../theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { Row } from '../layout';
import { useNav } from '../routing';
import { Screen, type ScreenLayout } from '../Screen';
import { SaveFailure } from './SaveFailure';
import { FormScope } from './scope';
import { useDiscardQuestion } from './useDiscardQuestion';
import { usePageGuard } from './usePageGuard';
import { useSaving, type Save, type Saving } from './useSaving';

interface FormScreenProps<Values extends FieldValues> extends Pick<
  ScreenLayout,
  'title' | 'subtitle' | 'actions' | 'width' | 'testID' | 'children'
> {
  form: UseFormReturn<Values>;
  /** Saves and then navigates, as in `await save(values); nav.goBack()`. Return false if nothing was saved after all. */
  onSave: Save<Values>;
  saveLabel?: string;
  /** A second way to save, such as "Save and add another". */
  otherSave?: { label: string; onSave: Save<Values> };
  /** Pinned above Save: a total to review. */
  summary?: ReactNode;
  /** Leaves Save out, for a record that cannot be changed. */
  readOnly?: boolean;
}

/** A phone on its side, or a browser zoomed to 200%. */
const SHORT_BELOW = 500;

/** Asks before a changed form is left by Back or by a tab. */
function useLeaveGuard({
  isDirty,
  wouldLoseTyping,
}: Pick<Saving<never>, 'isDirty' | 'wouldLoseTyping'>): void {
  const nav = useNav();
  const askToDiscard = useDiscardQuestion();

  usePreventRemove(isDirty, ({ data }) => {
    if (!wouldLoseTyping()) return nav.dispatch(data.action);
    void askToDiscard().then((discard) => discard && nav.dispatch(data.action));
  });
}

/** A form with Save pinned at its foot. A failed save is shown, on its field if it names one, and what was typed stays. */
export function FormScreen<Values extends FieldValues>(props: FormScreenProps<Values>): ReactElement {
  const t = useT();
  const {
    form,
    onSave,
    saveLabel = t('common.save'),
    otherSave,
    summary,
    readOnly,
    children,
    ...screen
  } = props;
  const wide = useIsWide();
  // Where pinning them would leave no room for the fields, the summary and the second button follow the fields.
  const cramped = useIsCramped();
  const { fontScale } = useViewport();
  const short = useWindowDimensions().height < SHORT_BELOW * fontScale;
  const pinsAll = !cramped && !short;
  const scroller = useRef<ScrollView>(null);
  const scrollTo = useCallback((box: View) => {
    const content = (scroller.current as { getInnerViewRef?: () => View | null } | null)?.getInnerViewRef?.();
    if (content)
      box.measureLayout(content, (_x, y) => scroller.current?.scrollTo({ y: y - space.xl, animated: false }));
  }, []);
  const saving = useSaving(form, scrollTo);
  useLeaveGuard(saving);
  usePageGuard(saving, form);

  const submit = (): void => {
    if (!readOnly) void saving.run(onSave);
  };
  const otherButton = otherSave && (
    <Button
      kind="secondary"
      grow={!wide}
      label={otherSave.label}
      onPress={() => void saving.run(otherSave.onSave)}
    />
  );
  const footer = !readOnly && (
    <>
      <SaveFailure failure={saving.failure} />
      {pinsAll && summary}
      <Row wrap justify="flex-end">
        {!cramped && otherButton}
        <Button grow={!wide} icon="check" label={saveLabel} busy={saving.busy} onPress={submit} />
      </Row>
    </>
  );
  return (
    <Screen width="form" {...screen} scrollRef={scroller} footer={footer}>
      <FormScope value={{ fields: saving.fields, submit }}>{children}</FormScope>
      {!pinsAll && summary && <Card>{summary}</Card>}
      {cramped && otherButton}
    </Screen>
  );
}
