import type { ReactElement } from 'react';
import { Bullets, Card, Notice, QueryView, Screen, SwitchRow } from '../../components';
import { useAction, useBooksQuery, useDevice, useToast } from '../../contexts';
import { useLock } from '../../contexts/lock';
import { useT } from '../../i18n/useT';

export function DeviceLockScreen(): ReactElement {
  const t = useT();
  const toast = useToast();
  const device = useDevice();
  const lock = useLock();
  const availability = useBooksQuery([], () => device.lock.isAvailable());
  const change = useAction(async (enabled: boolean) => {
    if (!(await lock.setEnabled(enabled))) toast(t('settings.lock.unchanged'));
  });
  return (
    <Screen width="form">
      <QueryView query={availability}>
        {(available) => (
          <>
            {!available && (
              <Notice
                tone="warning"
                title={t('settings.lock.unavailable')}
                text={`${t('device.lockUnavailable')} ${t('settings.lock.unavailableText')}`}
              />
            )}
            <Card>
              <SwitchRow
                label={t('settings.lock.switch')}
                hint={t('settings.lock.switchHint')}
                value={lock.enabled}
                disabled={!available && !lock.enabled}
                onChange={(enabled) => void change(enabled)}
              />
            </Card>
            {available && <Bullets points={[t('settings.lock.switcher'), t('settings.lock.notEncrypted')]} />}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
