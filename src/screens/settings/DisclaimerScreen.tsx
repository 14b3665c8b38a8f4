import type { ReactElement } from 'react';
import { Bullets, Button, Card, FigureRow, Notice, Screen, Text, useNav } from '../../components';
import { useBooks, useDevice, useProfileIfSetUp } from '../../contexts';
import { rulesOn, versionName } from '../../domain/rules/versions';
import { useT } from '../../i18n/useT';
import { dayOfDate, dayText } from '../../utils/dates';

const DIFFERENCES = ['smallLimit', 'professional', 'floor'] as const;
const OMITTED = ['petroleum', 'finance', 'freeZones', 'digital', 'currency', 'oldYears'] as const;
const CHECKS = ['complete', 'rates', 'lines', 'rounding'] as const;

/** The full disclaimer. First run can open it too, before there are any books. */
export function DisclaimerScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const { appVersion } = useDevice();
  const profile = useProfileIfSetUp();
  const ruleVersion = profile ? rulesOn(profile.ruleVersions, books.today()).version : versionName(1);
  return (
    <Screen width="form">
      <Notice tone="warning" title={t('disclaimer.lead')}>
        <Text tone="warning">{t('disclaimer.leadText')}</Text>
      </Notice>
      <Card title={t('disclaimer.check.title')} icon="check-circle" tone="success" gap="md">
        <Bullets points={CHECKS.map((point) => t(`disclaimer.check.${point}`))} />
        {profile && (
          <Button
            kind="secondary"
            icon="sliders"
            label={t('disclaimer.check.openRules')}
            onPress={() => nav.navigate('Rules')}
          />
        )}
      </Card>
      <Card title={t('disclaimer.law.title')} icon="book" gap="md">
        <Text tone="neutral">{t('disclaimer.law.act')}</Text>
        <Text tone="neutral">{t('disclaimer.law.texts')}</Text>
        <Bullets points={DIFFERENCES.map((point) => t(`disclaimer.law.${point}`))} />
        <Text tone="neutral">{t('disclaimer.law.warned')}</Text>
      </Card>
      <Card title={t('disclaimer.omitted.title')} icon="slash" tone="danger" gap="md">
        <Bullets points={OMITTED.map((point) => t(`disclaimer.omitted.${point}`))} />
      </Card>
      <Card title={t('disclaimer.versions.title')} icon="hash" tone="neutral" gap="xs">
        <FigureRow label={t('disclaimer.versions.app')} text={appVersion} />
        <FigureRow label={t('disclaimer.versions.rules')} text={ruleVersion} />
        {profile && !profile.company.isSample && (
          <FigureRow
            label={t('disclaimer.versions.accepted')}
            text={dayText(dayOfDate(new Date(profile.company.disclaimerAcceptedAt)))}
          />
        )}
      </Card>
    </Screen>
  );
}
