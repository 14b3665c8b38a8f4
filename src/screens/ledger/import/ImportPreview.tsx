import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { Button, Notice, Row, Screen, useNav } from '../../../components';
import { useDiscardQuestion } from '../../../components/form/useDiscardQuestion';
import { useBooks, useBooksQuery, useConfirm, useDevice } from '../../../contexts';
import type { Sheet } from '../../../domain/import/cells';
import { inEnglish } from '../../../i18n';
import { useT } from '../../../i18n/useT';
import { countMilestone } from '../../../services/books/milestones';
import { type ImportPlan, runImport } from '../../../services/import/imports';
import { ledgerTableIn } from '../../../services/import/ledgerRows';
import { NO_DECISIONS } from '../../../services/import/plan';
import { outcomeOf, previewImport } from '../../../services/import/preview';
import { type ReadingChoices, Unsettled } from '../../../services/import/statement/types';
import { useIsWide } from '../../../theme';
import type { Import } from '../../../types/import';
import { reasonFor } from '../../../types/message';
import { BalanceCheck } from './BalanceCheck';
import { KnownRows } from './KnownRows';
import { LedgerSummary } from './LedgerSummary';
import { NewRows } from './NewRows';
import { Ask, ReadingCard } from './ReadingCard';
import { HarmlessRows, ProblemRows } from './SkippedRows';
import { JobProgress, useJob } from './useJob';

export interface OpenFile {
  name: string;
  sheets: readonly Sheet[];
}

interface ImportPreviewProps {
  file: OpenFile;
  /** With what was imported, or null if the file was put aside. */
  onClose: (record: Import | null) => void;
}

export function ImportPreview({ file, onClose }: ImportPreviewProps): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const device = useDevice();
  const confirm = useConfirm();
  const askToDiscard = useDiscardQuestion();
  const wide = useIsWide();
  const [checking, saving] = [useJob(), useJob()];
  const [choices, setChoices] = useState<ReadingChoices>({});
  const [decisions, setDecisions] = useState(NO_DECISIONS);

  const { isRunning: isSaving } = saving;
  const { data, error, isFetching } = useBooksQuery(
    [choices],
    () => checking.run((pace) => previewImport(books, file.sheets, choices, inEnglish, pace)),
    { enabled: !isSaving },
  );
  const plan = error ? undefined : data;
  const outcome = useMemo(() => plan && outcomeOf(plan, decisions), [plan, decisions]);
  const isLedger = useMemo(() => ledgerTableIn(file.sheets) !== null, [file]);

  const hasWork = decisions !== NO_DECISIONS;
  usePreventRemove(hasWork || isSaving, ({ data: { action } }) => {
    void askToDiscard().then((discard) => discard && nav.dispatch(action));
  });
  const putAside = async (): Promise<void> => {
    if (!hasWork || (await askToDiscard())) onClose(null);
  };

  async function save(ready: ImportPlan): Promise<void> {
    const { problems, shortfall } = outcomeOf(ready, decisions);
    const points = [
      ...(problems > 0 ? [t('importing.skip.problems', { count: problems })] : []),
      ...(shortfall === null ? [] : [t('importing.balance.out', { amount: shortfall })]),
    ];
    const question = {
      title: t('importing.anyway.title'),
      points,
      confirmLabel: t('importing.anyway.confirm'),
    };
    if (points.length > 0 && !(await confirm(question))) return;
    onClose(await saving.run((pace) => runImport(books, file.name, ready, decisions, pace)));
    void countMilestone(books, device);
  }

  const { added = 0, matched = 0 } = outcome ?? {};
  const footer = isSaving ? (
    <JobProgress label={t('importing.saving')} job={saving} onCancel={saving.cancel} />
  ) : (
    <Row wrap justify="flex-end">
      <Button kind="secondary" label={t('common.cancel')} onPress={putAside} />
      {plan && added + matched > 0 && (
        <Button
          grow={!wide}
          icon="check"
          label={added > 0 ? t('importing.run', { count: added }) : t('importing.runMatches')}
          disabled={isFetching}
          onPress={() => save(plan)}
        />
      )}
    </Row>
  );

  const reason = error ? reasonFor(error) : null;
  // The card stays open while a change made in it is being tried.
  const hasBeenRead = !!plan || !!error || Object.keys(choices).length > 0;
  const deciding = { decisions, onDecide: isSaving ? () => undefined : setDecisions };
  return (
    <Screen width="form" subtitle={file.name} footer={footer}>
      {!plan && !error && <JobProgress label={t('importing.checking')} job={checking} />}
      {error instanceof Unsettled ? (
        <Ask unsettled={error} onAnswer={(answer) => setChoices({ ...choices, ...answer })} />
      ) : (
        reason && <Notice tone="danger" text={t(reason.key, reason.values)} />
      )}
      {plan && added + matched === 0 && <Notice tone="info" text={t('importing.nothingNew')} />}
      {plan?.source === 'ledger' && <LedgerSummary plan={plan} />}
      {plan?.source === 'statement' && <BalanceCheck statement={plan.statement} />}
      {plan && <ProblemRows skipped={plan.skipped} />}
      {!isLedger && hasBeenRead && (
        <ReadingCard
          sheets={file.sheets}
          choices={choices}
          answers={plan?.source === 'statement' ? plan.statement.answers : choices}
          startOpen={!!error && !(error instanceof Unsettled)}
          onChange={isSaving ? () => undefined : setChoices}
        />
      )}
      {plan && <HarmlessRows skipped={plan.skipped} />}
      {plan?.source === 'statement' && <KnownRows plan={plan} {...deciding} />}
      {plan?.source === 'statement' && <NewRows plan={plan} {...deciding} />}
    </Screen>
  );
}
