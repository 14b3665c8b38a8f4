import { type ReactElement, useMemo } from 'react';
import { Button, Card, Columns, FieldFrame, Fold, type Option, Row, Select, Text } from '../../../components';
import { cellAt, columnLetters, type Sheet } from '../../../domain/import/cells';
import { useT } from '../../../i18n/useT';
import { dateReaderFor, layoutOf, remapped } from '../../../services/import/statement/layout';
import { MAPPED_ROLES } from '../../../services/import/statement/roles';
import {
  ANSWERS,
  type Answers,
  type Question,
  type ReadingChoices,
  type Unsettled,
} from '../../../services/import/statement/types';
import type { MessageKey, Translate } from '../../../types/message';

const MOST_COLUMNS = 60;

const answersTo = (question: Question, t: Translate): Option[] =>
  ANSWERS[question].map((value) => ({ value, label: t(`importing.ask.${question}.${value}` as MessageKey) }));

export function Ask({
  unsettled,
  onAnswer,
}: {
  unsettled: Unsettled;
  onAnswer: (answer: Answers) => void;
}): ReactElement {
  const t = useT();
  const { question, reason } = unsettled;
  return (
    <Card icon="help-circle" tone="warning" title={t('importing.ask.title')}>
      <Text>{t(reason.key, reason.values)}</Text>
      <FieldFrame label={t(`importing.ask.${question}.label`)}>
        <Row wrap>
          {answersTo(question, t).map(({ value, label }) => (
            <Button
              key={value}
              grow
              kind="secondary"
              label={label}
              onPress={() => onAnswer({ [question]: value })}
            />
          ))}
        </Row>
      </FieldFrame>
    </Card>
  );
}

interface ReadingCardProps {
  sheets: readonly Sheet[];
  choices: ReadingChoices;
  /** How the file's doubtful points stand, by proof or by the user's word. */
  answers: Answers;
  startOpen: boolean;
  onChange: (choices: ReadingChoices) => void;
}

function Choice<Value>(props: {
  label: string;
  options: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}): ReactElement {
  return (
    <FieldFrame label={props.label}>
      <Select {...props} />
    </FieldFrame>
  );
}

/** Shows what the reader made of the file, and lets the user correct it. */
export function ReadingCard({
  sheets,
  choices,
  answers,
  startOpen,
  onChange,
}: ReadingCardProps): ReactElement {
  const t = useT();
  const { sheet, row, columns } = useMemo(
    () => layoutOf(sheets, choices, dateReaderFor(sheets)),
    [sheets, choices],
  );
  const rows = sheets[sheet]?.rows ?? [];
  const samples = rows.slice(row + 1, row + 30);
  const width = Math.min(
    MOST_COLUMNS,
    Math.max(rows[row]?.length ?? 0, ...samples.map((cells) => cells.length)),
  );
  const columnOptions: Option<number | undefined>[] = Array.from({ length: width }, (_, column) => {
    const heading = cellAt(rows[row] ?? [], column).slice(0, 40);
    const sample = samples.map((cells) => cellAt(cells, column)).find((cell) => cell !== '');
    const label = heading || t('importing.mapping.column', { letters: columnLetters(column) });
    return heading || sample ? [{ value: column, label, hint: sample?.slice(0, 60) }] : [];
  }).flat();
  const options = [{ value: undefined, label: t('importing.mapping.notThere') }, ...columnOptions];

  return (
    <Card>
      <Fold
        title={t('importing.mapping.title')}
        summary={t('importing.mapping.summary')}
        startOpen={startOpen}
      >
        <Columns min={240} gap="md">
          {sheets.length > 1 && (
            <Choice
              label={t('importing.mapping.sheet')}
              options={sheets.map(({ name }, value) => ({ value, label: name }))}
              value={sheet}
              onChange={(chosen) => onChange({ sheet: chosen })}
            />
          )}
          {MAPPED_ROLES.map((role) => (
            <Choice
              key={role}
              label={t(`importing.mapping.roles.${role}`)}
              options={options}
              value={columns[role]}
              onChange={(column) => onChange({ ...choices, columns: remapped(columns, role, column) })}
            />
          ))}
          {(Object.keys(ANSWERS) as Question[])
            .filter((question) => answers[question] !== undefined)
            .map((question) => (
              <Choice
                key={question}
                label={t(`importing.ask.${question}.label`)}
                options={answersTo(question, t)}
                value={answers[question] ?? ''}
                onChange={(answer) => onChange({ ...choices, [question]: answer })}
              />
            ))}
        </Columns>
      </Fold>
    </Card>
  );
}
