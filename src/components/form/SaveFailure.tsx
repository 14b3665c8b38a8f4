import type { ReactElement } from 'react';
import { useT } from '../../i18n/useT';
import type { Message } from '../../types/message';
import { Notice } from '../Notice';

export function SaveFailure({ failure }: { failure: Message | null }): ReactElement | null {
  const t = useT();
  return (
    failure && <Notice tone="danger" title={t('common.notSaved')} text={t(failure.key, failure.values)} />
  );
}
