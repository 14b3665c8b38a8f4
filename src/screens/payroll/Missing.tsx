import type { ReactElement } from 'react';
import { EmptyState, useNav } from '../../components';
import { useT } from '../../i18n/useT';

/** For an address that names a record that is not there. */
export function Missing({ title }: { title: string }): ReactElement {
  const t = useT();
  const nav = useNav();
  const action = {
    label: t('payroll.backToPayroll'),
    onPress: () => nav.popTo('Tabs', { screen: 'Payroll' }),
  };
  return <EmptyState icon="search" title={title} action={action} />;
}
