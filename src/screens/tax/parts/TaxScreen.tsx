import type { ReactElement, ReactNode } from 'react';
import { QueryView, Screen, YearSwitcher } from '../../../components';
import { useActiveYear } from '../../../contexts';
import type { YearFigures } from '../../../types/yearFigures';
import { useYearFigures } from './useYearFigures';

/** The frame of one tax's computation for the active year. */
export function TaxScreen({ children }: { children: (figures: YearFigures) => ReactNode }): ReactElement {
  const query = useYearFigures(useActiveYear().id);
  return (
    <Screen actions={<YearSwitcher />}>
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
