import type { ReactElement } from 'react';
import { EmptyState, FieldFrame, type Option, Select, useNav } from '../../components';
import { useT } from '../../i18n/useT';

interface ChoiceProps {
  label: string;
  options: readonly Option[];
  value: string;
  onChange: (value: string) => void;
}

/** One of the lists above a preview. */
export function Choice(props: ChoiceProps): ReactElement {
  return (
    <FieldFrame label={props.label}>
      <Select {...props} />
    </FieldFrame>
  );
}

export function NoRuns(): ReactElement {
  const t = useT();
  const nav = useNav();
  return (
    <EmptyState
      icon="users"
      title={t('reports.screen.noRuns')}
      text={t('reports.screen.noRunsText')}
      action={{
        label: t('reports.screen.openPayroll'),
        onPress: () => nav.popTo('Tabs', { screen: 'Payroll' }),
      }}
    />
  );
}
