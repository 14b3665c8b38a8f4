import type { ReactElement } from 'react';
import { Button, Row, Stack, Text, useNav } from '../../../components';
import { useT } from '../../../i18n/useT';
import type { ReportRequest } from '../../../services/reports/catalogue';
import type { YearFigures } from '../../../types/yearFigures';

interface BasisProps {
  figures: YearFigures;
  /** The report that exports this computation. */
  report?: Pick<ReportRequest, 'report'> & Partial<ReportRequest>;
}

/** The foot of a computation: the rule-set version behind it, and the way to its rules and its report. */
export function Basis({ figures, report }: BasisProps): ReactElement {
  const t = useT();
  const nav = useNav();
  return (
    <Stack gap="sm">
      <Text variant="small">{t('tax.basis', { version: figures.ruleVersion })}</Text>
      <Row wrap>
        {report && (
          <Button
            kind="secondary"
            icon="download"
            label={t('tax.export')}
            onPress={() => nav.navigate('Report', { period: figures.yearId, ...report })}
          />
        )}
        <Button
          kind="secondary"
          icon="sliders"
          label={t('tax.seeRules')}
          onPress={() => nav.navigate('Rules')}
        />
      </Row>
    </Stack>
  );
}
