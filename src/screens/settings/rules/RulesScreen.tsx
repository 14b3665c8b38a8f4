import type { ReactElement } from 'react';
import { Button, Card, type IconName, ListRow, Notice, Screen, useNav } from '../../../components';
import { useBooks, useFeedback, useProfile } from '../../../contexts';
import { RULE_SECTIONS, type RuleSection } from '../../../domain/rules/catalogue';
import { DEFAULT_RULES } from '../../../domain/rules/defaults';
import { differences, firstOpenDay, rulesFrom } from '../../../domain/rules/edits';
import { rulesOn } from '../../../domain/rules/versions';
import { useT } from '../../../i18n/useT';
import { restoreDefaultRules } from '../../../services/books/rules';
import { effectsOf } from './EffectiveDate';

const ICONS: Record<RuleSection, IconName> = {
  pit: 'user',
  payroll: 'users',
  vat: 'shopping-bag',
  cit: 'briefcase',
  sectors: 'layers',
  assets: 'truck',
  gains: 'trending-up',
  wht: 'scissors',
  due: 'calendar',
};

export function RulesScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const profile = useProfile();
  const { confirm, toast } = useFeedback();
  const from = firstOpenDay(profile);
  const periods = rulesFrom(profile.ruleVersions, from);
  const countEdited = (section: RuleSection): number =>
    new Set(periods.flatMap(({ rules }) => differences(DEFAULT_RULES, rules, [section]).map(({ id }) => id)))
      .size;

  const restore = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('rules.restore.title'),
      text: t('rules.restore.text', { from }),
      points: effectsOf(profile, from, t),
      confirmLabel: t('rules.restore.action'),
    });
    if (agreed) toast(t((await restoreDefaultRules(books)) ? 'rules.restore.done' : 'rules.restore.already'));
  };

  const { version } = rulesOn(profile.ruleVersions, books.today());
  return (
    <Screen width="form" subtitle={t('rules.inForceToday', { version })}>
      <Notice tone="warning" title={t('rules.verifyTitle')} text={t('rules.verifyText')} />
      <Card list>
        {RULE_SECTIONS.map((section) => {
          const count = countEdited(section);
          return (
            <ListRow
              key={section}
              icon={ICONS[section]}
              title={t(`rules.sections.${section}.title`)}
              subtitle={t(`rules.sections.${section}.summary`)}
              pills={count > 0 ? [{ label: t('rules.editedCount', { count }), tone: 'accent' }] : []}
              onPress={() => nav.navigate('RuleSection', { section })}
            />
          );
        })}
      </Card>
      <Card list>
        <ListRow
          icon="clock"
          tone="neutral"
          title={t('rules.history.title')}
          subtitle={t('rules.history.count', { count: profile.ruleVersions.length })}
          onPress={() => nav.navigate('RuleHistory')}
        />
      </Card>
      <Button kind="secondary" icon="rotate-ccw" label={t('rules.restore.action')} onPress={restore} />
    </Screen>
  );
}
