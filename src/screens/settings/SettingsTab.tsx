import type { ReactElement } from 'react';
import { Card, Columns, ListRow, Screen, Section, Stack, Text, useNav, YearSwitcher } from '../../components';
import { useBooks, useDevice, useProfile } from '../../contexts';
import { useLock } from '../../contexts/lock';
import { rulesOn } from '../../domain/rules/versions';
import { vatRegisteredOn } from '../../domain/years';
import { useT } from '../../i18n/useT';
import { LanguageChoice } from './LanguageChoice';
import { StorageCard } from './StorageCard';

function BusinessSection(): ReactElement {
  const t = useT();
  const nav = useNav();
  const today = useBooks().today();
  const { company, ruleVersions } = useProfile();
  return (
    <Section title={t('settings.sections.business')}>
      <Card list>
        <ListRow
          icon="briefcase"
          title={t('settings.profile.title')}
          subtitle={`${t(`setup.entityTypes.${company.entityType}`)} · ${t(`setup.sectors.${company.sector}`)}`}
          onPress={() => nav.navigate('Profile')}
        />
        <ListRow
          icon="flag"
          title={t('settings.opening.title')}
          subtitle={t(company.opening ? 'settings.opening.entered' : 'settings.opening.notEntered')}
          onPress={() => nav.navigate('OpeningBalances')}
        />
        <ListRow
          icon="check-square"
          title={t('settings.vat.title')}
          subtitle={t(
            vatRegisteredOn(company, today) ? 'settings.vat.registered' : 'settings.vat.notRegistered',
          )}
          onPress={() => nav.navigate('VatRegistration')}
        />
        <ListRow
          icon="calendar"
          title={t('settings.links.years')}
          subtitle={t('settings.links.yearsHint')}
          onPress={() => nav.navigate('Years')}
        />
        <ListRow
          icon="sliders"
          title={t('settings.links.rules')}
          subtitle={t('settings.links.rulesHint', { version: rulesOn(ruleVersions, today).version })}
          onPress={() => nav.navigate('Rules')}
        />
      </Card>
    </Section>
  );
}

const RECORD_LINKS = [
  { route: 'Assets', icon: 'truck', title: 'settings.links.assets' },
  { route: 'Inventory', icon: 'package', title: 'settings.links.inventory' },
  { route: 'Counterparties', icon: 'users', title: 'lists.parties.title' },
  { route: 'Categories', icon: 'tag', title: 'settings.links.categories' },
] as const;

const DATA_LINKS = [
  { route: 'Backup', icon: 'download', tone: 'success', words: 'backup' },
  { route: 'Restore', icon: 'upload', tone: 'success', words: 'restore' },
  { route: 'Reset', icon: 'trash-2', tone: 'danger', words: 'reset' },
] as const;

/** The Settings tab: a summary of what is stored, and a way to every screen that is not part of the daily work. */
export function SettingsTab(): ReactElement {
  const t = useT();
  const nav = useNav();
  const { company } = useProfile();
  const { appVersion } = useDevice();
  const lock = useLock();
  return (
    <Screen subtitle={company.name} actions={<YearSwitcher />}>
      <Columns min={380} gap="xl">
        <Stack gap="xl">
          <Section title={t('settings.storage.title')}>
            <StorageCard />
          </Section>
          <BusinessSection />
        </Stack>
        <Stack gap="xl">
          <Section title={t('settings.sections.data')}>
            <Card list>
              {DATA_LINKS.map(({ route, words, ...look }) => (
                <ListRow
                  key={route}
                  {...look}
                  title={t(`settings.links.${words}`)}
                  subtitle={t(`settings.links.${words}Hint`)}
                  onPress={() => nav.navigate(route)}
                />
              ))}
            </Card>
          </Section>
          <Section title={t('settings.sections.records')}>
            <Card list>
              {RECORD_LINKS.map(({ route, icon, title }) => (
                <ListRow
                  key={route}
                  icon={icon}
                  tone="accent"
                  title={t(title)}
                  onPress={() => nav.navigate(route)}
                />
              ))}
            </Card>
          </Section>
        </Stack>
      </Columns>
      <Section title={t('settings.sections.app')}>
        <Columns min={380} gap="xl">
          <Card list fill>
            <ListRow
              icon="lock"
              tone="neutral"
              title={t('settings.lock.title')}
              subtitle={t(lock.enabled ? 'settings.lock.on' : 'settings.lock.off')}
              onPress={() => nav.navigate('DeviceLock')}
            />
            <ListRow
              icon="info"
              tone="warning"
              title={t('disclaimer.title')}
              subtitle={t('disclaimer.settingsHint')}
              onPress={() => nav.navigate('Disclaimer')}
            />
          </Card>
          <Card fill>
            <LanguageChoice />
          </Card>
        </Columns>
      </Section>
      <Text variant="small" align="center">
        {t('settings.version', { app: t('common.appName'), version: appVersion })}
      </Text>
    </Screen>
  );
}
