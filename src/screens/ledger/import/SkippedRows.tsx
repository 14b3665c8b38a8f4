import type { ReactElement } from 'react';
import { Card, Fold, Notice, Stack, Text } from '../../../components';
import { useT } from '../../../i18n/useT';
import type { SkippedRow } from '../../../services/import/statement/types';
import { Paged } from './Paged';

interface SkippedProps {
  skipped: readonly SkippedRow[];
}

function SkippedList({ skipped }: SkippedProps): ReactElement {
  const t = useT();
  const hasSheets = skipped.some(({ sheet }) => sheet !== skipped[0]?.sheet);
  return (
    <Paged items={skipped} first={5}>
      {(shown) =>
        shown.map(({ sheet, row, text, reason }) => (
          <Stack key={`${sheet}/${row}`} gap="none">
            <Text variant="label">
              {t(hasSheets ? 'importing.skip.sheetRow' : 'importing.skip.row', {
                sheet,
                row,
                reason: t(reason.key, reason.values),
              })}
            </Text>
            <Text variant="small" tone="neutral" numberOfLines={2}>
              {text}
            </Text>
          </Stack>
        ))
      }
    </Paged>
  );
}

/** Rows that may have moved money, and would be missing from the books. */
export function ProblemRows({ skipped }: SkippedProps): ReactElement | null {
  const t = useT();
  const problems = skipped.filter(({ isProblem }) => isProblem);
  if (problems.length === 0) return null;
  return (
    <Notice
      tone="danger"
      title={t('importing.skip.problems', { count: problems.length })}
      text={t('importing.skip.problemsText')}
    >
      <SkippedList skipped={problems} />
    </Notice>
  );
}

export function HarmlessRows({ skipped }: SkippedProps): ReactElement | null {
  const t = useT();
  const harmless = skipped.filter(({ isProblem }) => !isProblem);
  if (harmless.length === 0) return null;
  return (
    <Card>
      <Fold
        title={t('importing.skip.title', { count: harmless.length })}
        summary={t('importing.skip.harmless')}
      >
        <SkippedList skipped={harmless} />
      </Fold>
    </Card>
  );
}
