import type { ReactElement } from 'react';
import { Card, Columns, ListRow, Screen, Section, useNav, YearSwitcher } from '../../components';
import { useProfile } from '../../contexts';
import { useT } from '../../i18n/useT';
import { REPORT_GROUPS, REPORTS, reportsFor } from '../../services/reports/catalogue';

export function ReportsScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const reports = reportsFor(useProfile());
  return (
    <Screen actions={<YearSwitcher />}>
      <Columns min={280}>
        {REPORT_GROUPS.map((group) => (
          <Section key={group} title={t(`reports.group.${group}`)}>
            <Card list>
              {group === 'payroll' && (
                <ListRow
                  title={t('reports.slip.name')}
                  subtitle={t('reports.slip.hint')}
                  onPress={() => nav.navigate('PaySlips')}
                />
              )}
              {reports
                .filter((report) => REPORTS[report].group === group)
                .map((report) => (
                  <ListRow
                    key={report}
                    title={t(`reports.name.${report}`)}
                    subtitle={t(`reports.hint.${report}`)}
                    onPress={() => nav.navigate('Report', { report })}
                  />
                ))}
            </Card>
          </Section>
        ))}
      </Columns>
    </Screen>
  );
}
