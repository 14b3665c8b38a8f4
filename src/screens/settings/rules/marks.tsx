import type { ReactElement, ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Pill, type PillProps, Row, Stack, Text } from '../../../components';
import { useProfile } from '../../../contexts';
import type { RuleSetting } from '../../../domain/rules/catalogue';
import { DEFAULT_RULES } from '../../../domain/rules/defaults';
import { isSameValue, type SectionInput, valueInWords } from '../../../domain/rules/edits';
import { useT } from '../../../i18n/useT';
import { useViewport } from '../../../theme';

export interface SettingProps {
  control: Control<SectionInput>;
  setting: RuleSetting;
}

const Mark = ({ children, ...pill }: PillProps & { children: ReactNode }): ReactElement => (
  <Row wrap>
    <Pill {...pill} />
    <Stack grow style={{ flexBasis: 120 * useViewport().fontScale }}>
      <Text variant="small">{children}</Text>
    </Stack>
  </Row>
);

/** The "verify" mark, with where to check the value. */
export function SourceMark({ source }: { source: string }): ReactElement {
  return (
    <Mark label={useT()('rules.verify')} tone="warning">
      {source}
    </Mark>
  );
}

export function differsFromDefault(setting: RuleSetting, typed: unknown): boolean {
  const read = setting.kind.schema.safeParse(typed);
  return !read.success || !isSameValue(read.data, setting.read(DEFAULT_RULES));
}

/** Shows the default while the form holds anything else. */
export function EditedMark({ control, setting }: SettingProps): ReactElement | null {
  const t = useT();
  const { categories } = useProfile();
  const typed = useWatch({ control, name: `values.${setting.id}` });
  if (setting.read(DEFAULT_RULES) === undefined || !differsFromDefault(setting, typed)) return null;
  return (
    <Mark label={t('rules.edited')} tone="accent">
      {t('rules.defaultIs', { value: valueInWords(setting, DEFAULT_RULES, { t, categories }) })}
    </Mark>
  );
}
