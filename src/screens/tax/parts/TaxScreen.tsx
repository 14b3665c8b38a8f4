import type { ReactElement, ReactNode } from 'react';
import { QueryView, Screen, YearSwitcher } from '../../../components';
import { useActiveYear } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import type { YearFigures } from '../../../types/yearFigures';
import { useYearFigures } from './useYearFigures';

/** The frame of one tax's computation for the active year. */
export function TaxScreen({ children }: { children: (figures: YearFigures) => ReactNode }): ReactElement {
  const t = useT();
  const query = useYearFigures(useActiveYear().id);
  return (
    <Screen
      subtitle={query.data && t('tax.ruleSet', { version: query.data.ruleVersion })}
      actions={<YearSwitcher />}
    >
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
