import type { ReactElement } from 'react';
import { Bullets, Card, Pill, type PillProps, Screen, Text } from '../../../components';
import { useBooks, useProfile } from '../../../contexts';
import { differences, valueInWords } from '../../../domain/rules/edits';
import { rulesOn, type RuleVersion } from '../../../domain/rules/versions';
import { useT } from '../../../i18n/useT';
import { dayOfDate } from '../../../utils/dates';

export function RuleHistoryScreen(): ReactElement {
  const t = useT();
  const today = useBooks().today();
  const { ruleVersions, categories } = useProfile();

  const statusOf = (version: RuleVersion): PillProps => {
    if (rulesOn(ruleVersions, today) === version) return { label: t('rules.history.today'), tone: 'success' };
    if (rulesOn(ruleVersions, version.effectiveFrom) !== version)
      return { label: t('rules.history.replaced') };
    return {
      label: t(version.effectiveFrom > today ? 'rules.history.upcoming' : 'rules.history.earlier'),
      tone: 'info',
    };
  };

  const changesIn = ({ rules, effectiveFrom }: RuleVersion, older: readonly RuleVersion[]): string[] => {
    const before = rulesOn(older, effectiveFrom).rules;
    return differences(before, rules).map((setting) =>
      t('rules.history.change', {
        name: setting.group ? `${t(setting.group)}, ${setting.label(t)}` : setting.label(t),
        before: valueInWords(setting, before, { t, categories }),
        after: valueInWords(setting, rules, { t, categories }),
      }),
    );
  };

  const cards = ruleVersions.map((version, index) => (
    <Card key={version.id} gap="sm" title={version.version} action={<Pill {...statusOf(version)} />}>
      <Text variant="small">
        {t('rules.history.dates', {
          from: version.effectiveFrom,
          made: dayOfDate(new Date(version.createdAt)),
        })}
      </Text>
      {index === 0 ? (
        <Text tone="neutral">{t('rules.history.first')}</Text>
      ) : (
        <Bullets points={changesIn(version, ruleVersions.slice(0, index))} />
      )}
    </Card>
  ));
  return <Screen width="form">{cards.reverse()}</Screen>;
}
