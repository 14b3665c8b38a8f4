import { useEffect, useMemo, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useSchemaForm } from '../../../components';
import { useProfile } from '../../../contexts';
import { type RuleSection, type RuleSetting, settingsOf } from '../../../domain/rules/catalogue';
import {
  firstOpenDay,
  isSameValue,
  lastChangedOn,
  sectionForm,
  type SectionInput,
  typedValues,
} from '../../../domain/rules/edits';
import { rulesOn } from '../../../domain/rules/versions';
import type { Rules } from '../../../types/rules';
import { isDay } from '../../../utils/dates';

interface SectionForm {
  form: UseFormReturn<SectionInput>;
  settings: RuleSetting[];
  /** The rules in force on the form's date. */
  rules: Rules;
}

/**
 * The date starts where an edit reaches every open year, or where this section last changed if that is later, so the
 * form opens on its latest values. Values that the user has not touched follow the date.
 */
export function useSectionForm(section: RuleSection): SectionForm {
  const profile = useProfile();
  const { ruleVersions } = profile;
  const [start] = useState(() => lastChangedOn(ruleVersions, section, firstOpenDay(profile)));
  const [rules, setRules] = useState(() => rulesOn(ruleVersions, start).rules);
  const settings = useMemo(() => settingsOf(section, rules), [section, rules]);
  const form = useSchemaForm(sectionForm(settings), { from: start, values: typedValues(settings, rules) });

  const from = useWatch({ control: form.control, name: 'from' });
  const inForce = isDay(from) ? rulesOn(ruleVersions, from).rules : rules;
  useEffect(() => {
    if (inForce === rules) return;
    const [before, after] = [rules, inForce].map((each) => typedValues(settingsOf(section, each), each));
    const typed = form.getValues();
    const touched = Object.entries(typed.values).filter(
      ([id, value]) => after && id in after && !isSameValue(value, before?.[id]),
    );
    form.reset({ from: start, values: after });
    form.reset(
      { from: typed.from, values: { ...after, ...Object.fromEntries(touched) } },
      { keepDefaultValues: true },
    );
    setRules(inForce);
  }, [form, inForce, rules, section, start]);

  return { form, settings, rules };
}
