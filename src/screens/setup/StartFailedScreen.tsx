import type { ReactElement } from 'react';
import { EmptyState, Screen, Text } from '../../components';
import { useT } from '../../i18n/useT';
import { reasonFor } from '../../types/message';

/** Shown in place of the app when the books cannot be opened. */
export function StartFailedScreen({ error }: { error: unknown }): ReactElement {
  const t = useT();
  const { key, values } = reasonFor(error);
  return (
    <Screen width="form" centred>
      {key === 'device.openElsewhere' ? (
        <EmptyState icon="copy" title={t('setup.start.elsewhere')} text={t(key)} />
      ) : (
        <EmptyState icon="alert-triangle" tone="danger" title={t('setup.start.failed')} text={t(key, values)}>
          <Text variant="small" align="center">
            {t('setup.start.failedText')}
          </Text>
        </EmptyState>
      )}
    </Screen>
  );
}
