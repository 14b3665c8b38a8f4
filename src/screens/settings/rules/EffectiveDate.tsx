import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Card, DateField, Notice } from '../../../components';
import { useProfile } from '../../../contexts';
import type { Profile } from '../../../domain/profile';
import type { SectionInput } from '../../../domain/rules/edits';
import { useT } from '../../../i18n/useT';
import type { Translate } from '../../../types/message';
import { type Day, isDay } from '../../../utils/dates';

/** What a change of rules from this day reaches, and what it leaves alone. */
export function effectsOf({ years }: Profile, from: Day, t: Translate): string[] {
  const reached = years.filter((year) => year.status === 'open' && year.endDate >= from);
  return [
    reached.length > 0
      ? t('rules.effect.years', { years: reached.map((year) => year.label).join(', ') })
      : t('rules.effect.noYears'),
    t('rules.effect.entries', { from }),
    t('rules.effect.kept'),
  ];
}

export function EffectiveDate({ control }: { control: Control<SectionInput> }): ReactElement {
  const t = useT();
  const profile = useProfile();
  const from = useWatch({ control, name: 'from' });
  return (
    <Card>
      <DateField control={control} name="from" label={t('rules.effect.from')} hint={t('rules.effect.hint')} />
      {isDay(from) && <Notice text={effectsOf(profile, from, t).join(' ')} />}
    </Card>
  );
}
