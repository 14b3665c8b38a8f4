import type { ReactElement } from 'react';
import { Card, EmptyState, FormScreen, Screen, type ScreenProps, useNav } from '../../../components';
import { useBooks, useToast } from '../../../contexts';
import { RULE_SECTIONS, type RuleSection } from '../../../domain/rules/catalogue';
import type { SectionInput } from '../../../domain/rules/edits';
import { useT } from '../../../i18n/useT';
import { saveRuleSection } from '../../../services/books/rules';
import { AddedClasses } from './AddedClasses';
import { BandsCard } from './BandsCard';
import { EffectiveDate } from './EffectiveDate';
import { SectorCards } from './SectorCards';
import { SettingField } from './SettingField';
import { TableRowCard } from './TableRowCard';
import { useSectionForm } from './useSectionForm';

function SectionForm({ section }: { section: RuleSection }): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const toast = useToast();
  const { form, settings, rules } = useSectionForm(section);
  const { control } = form;

  const save = async (values: SectionInput): Promise<void> => {
    toast(t((await saveRuleSection(books, section, values)) ? 'rules.saved' : 'rules.unchanged'));
    nav.goBack();
  };

  const bands = settings.find(({ kind }) => kind.control === 'bands');
  const single = settings.filter(
    ({ kind, group }) => !group && kind.control !== 'bands' && kind.control !== 'sector',
  );
  const groups = [...new Set(settings.flatMap(({ group }) => group ?? []))];
  return (
    <FormScreen title={t(`rules.sections.${section}.title`)} form={form} onSave={save}>
      <EffectiveDate control={control} />
      {bands && <BandsCard control={control} setting={bands} />}
      {single.length > 0 && (
        <Card gap="xl">
          {single.map((setting) => (
            <SettingField key={setting.id} control={control} setting={setting} />
          ))}
        </Card>
      )}
      {groups.map((group) => (
        <TableRowCard
          key={group}
          control={control}
          title={t(group)}
          settings={settings.filter((setting) => setting.group === group)}
        />
      ))}
      {section === 'sectors' && <SectorCards form={form} settings={settings} />}
      {section === 'assets' && <AddedClasses rules={rules} />}
    </FormScreen>
  );
}

export function RuleSectionScreen({ route }: ScreenProps<'RuleSection'>): ReactElement {
  const t = useT();
  const { section } = route.params;
  // The name can come from a browser's address bar.
  if (RULE_SECTIONS.includes(section)) return <SectionForm key={section} section={section} />;
  return (
    <Screen>
      <EmptyState icon="help-circle" title={t('rules.noSection')} />
    </Screen>
  );
}
