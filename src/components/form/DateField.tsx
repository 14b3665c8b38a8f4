import { lazy, Suspense, useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useT } from '../../i18n/useT';
import { dayText, isDay, type Day } from '../../utils/dates';
import { IconButton } from '../Button';
import { Row } from '../layout';
import { textOf, TypedField } from './TextField';
import { readTypedDay, writeTypedDay } from './typedDay';
import { useField, type FieldProps } from './useField';

const CalendarDialog = lazy(async () => ({ default: (await import('./CalendarDialog')).CalendarDialog }));

/**
 * A date. The form holds a `Day`, or the raw text while it cannot be read, or '' when empty.
 * `min` and `max` bound the calendar only.
 */
export function DateField<Values extends FieldValues>(
  props: FieldProps<Values> & { min?: Day; max?: Day },
): ReactElement {
  const { label, optional, disabled, min, max } = props;
  const t = useT();
  const field = useField(props);
  const value = textOf(field.value);
  const day = isDay(value) ? value : undefined;
  const [typed, setTyped] = useState<string | null>(null);
  const [picking, setPicking] = useState(false);
  // What was typed stays on screen for as long as it is what the form holds.
  const typing = typed !== null && (readTypedDay(typed) ?? typed) === value;

  const set = (next: string): void => {
    setTyped(null);
    setPicking(false);
    field.onChange(next);
  };

  return (
    <>
      <TypedField
        field={field}
        hint={typing && day ? [dayText(day), props.hint].filter(Boolean).join('. ') : undefined}
        disabled={disabled}
        placeholder={t('common.datePattern')}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={typing ? typed : day ? writeTypedDay(day) : value}
        onChangeText={(text) => {
          setTyped(text);
          field.onChange(readTypedDay(text) ?? text);
        }}
        after={
          !disabled && (
            <Row gap="none">
              {optional && value !== '' && (
                <IconButton
                  icon="x"
                  tone="muted"
                  label={t('common.clearField', { label })}
                  onPress={() => set('')}
                />
              )}
              <IconButton
                icon="calendar"
                tone="muted"
                label={t('common.calendarFor', { label })}
                onPress={() => setPicking(true)}
              />
            </Row>
          )
        }
      />
      {picking && (
        <Suspense>
          <CalendarDialog
            title={label}
            day={day}
            min={min}
            max={max}
            onPick={set}
            onClose={() => setPicking(false)}
          />
        </Suspense>
      )}
    </>
  );
}
