import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Card, Columns, Fold } from '../../../components';
import type { RuleSetting } from '../../../domain/rules/catalogue';
import type { SectionInput } from '../../../domain/rules/edits';
import { useT } from '../../../i18n/useT';
import { differsFromDefault, SourceMark } from './marks';
import { SettingField } from './SettingField';

interface TableRowCardProps {
  control: Control<SectionInput>;
  title: string;
  settings: readonly RuleSetting[];
}

/** One kind of payment in the WHT table, folded to a line that quotes its rates. */
export function TableRowCard({ control, title, settings }: TableRowCardProps): ReactElement {
  const t = useT();
  const typed = useWatch({ control, name: settings.map(({ id }) => `values.${id}` as const) });
  const rates = typed.flatMap((value) =>
    typeof value === 'string' ? (value && `${value.replace('%', '')}%`) || '–' : [],
  );
  const edited = settings.some((setting, index) => differsFromDefault(setting, typed[index]));
  const fieldsOf = (wanted: 'rate' | 'switch'): ReactElement[] =>
    settings
      .filter(({ kind }) => kind.control === wanted)
      .map((setting) => <SettingField key={setting.id} control={control} setting={setting} />);
  return (
    <Card>
      <Fold title={title} summary={[...rates, t(edited ? 'rules.edited' : 'rules.verify')].join(' · ')}>
        <Columns min={140} gap="md">
          {fieldsOf('rate')}
        </Columns>
        {fieldsOf('switch')}
        <SourceMark source={settings[0]?.source ?? ''} />
      </Fold>
    </Card>
  );
}
