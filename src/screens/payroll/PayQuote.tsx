import { type ReactElement, useState } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { AmountField, Button, Card, FigureRow, FormDialog, Text, useSchemaForm } from '../../components';
import { useBooks, useProfile } from '../../contexts';
import { asTyped } from '../../domain/payroll/amounts';
import { grossToNet, ORDINARY_MONTH } from '../../domain/payroll/grossToNet';
import { termsForNet } from '../../domain/payroll/wantedNet';
import { rulesOn } from '../../domain/rules/versions';
import { useT } from '../../i18n/useT';
import {
  CASH_PAY_FIELDS,
  type EmployeeInput,
  type PayTerms,
  payTermsForm,
  wantedNetForm,
} from '../../types/employee';
import { Refusal } from '../../types/message';
import type { Rules } from '../../types/rules';
import { lastDayOf, monthOf } from '../../utils/dates';
import { EmployerCost, GrossToNet } from './PayBreakdown';

/** The parts of the employee form that follow the pay as it is typed. */

interface FormProps {
  form: UseFormReturn<EmployeeInput>;
}

/** The rules that this month's run would use. */
export function useCurrentRules(): Rules {
  return rulesOn(useProfile().ruleVersions, lastDayOf(monthOf(useBooks().today()))).rules;
}

/** Undefined while an amount cannot be read. */
const useTypedTerms = ({ control }: FormProps['form']): PayTerms | undefined =>
  payTermsForm.safeParse(useWatch({ control })).data;

export function NetPaySummary({ form }: FormProps): ReactElement {
  const t = useT();
  const rules = useCurrentRules();
  const terms = useTypedTerms(form);
  const net = terms && grossToNet(terms, rules, ORDINARY_MONTH).net;
  return <FigureRow kind="strong" label={t('roster.form.netEachMonth')} amount={net} text="–" />;
}

export function PayQuote({ form }: FormProps): ReactElement {
  const t = useT();
  const rules = useCurrentRules();
  const terms = useTypedTerms(form);
  const pay = terms && grossToNet(terms, rules, ORDINARY_MONTH);
  return (
    <Card title={t('roster.page.month')} gap="none">
      {pay ? (
        <>
          <GrossToNet pay={pay} fromGross />
          <EmployerCost pay={pay} />
        </>
      ) : (
        <Text tone="muted">{t('roster.form.unreadable')}</Text>
      )}
    </Card>
  );
}

function WantedNetDialog({
  form,
  terms,
  onClose,
}: FormProps & { terms: PayTerms; onClose: () => void }): ReactElement {
  const t = useT();
  const rules = useCurrentRules();
  const wanted = useSchemaForm(wantedNetForm, { net: '' });
  const net = wantedNetForm.safeParse(useWatch({ control: wanted.control })).data?.net;
  const found = net === undefined ? null : termsForNet(terms, net, rules);

  const apply = (): void => {
    if (!found) throw new Refusal('roster.wanted.unreachable', undefined, { field: 'net' });
    for (const name of CASH_PAY_FIELDS) {
      form.setValue(name, asTyped(found[name]), { shouldDirty: true, shouldValidate: true });
    }
  };
  return (
    <FormDialog
      title={t('roster.wanted.title')}
      form={wanted}
      saveLabel={t('roster.wanted.use')}
      onSave={apply}
      onClose={onClose}
    >
      <AmountField
        control={wanted.control}
        name="net"
        autoFocus
        label={t('roster.wanted.net')}
        hint={t('roster.wanted.hint')}
      />
      {found && (
        <Card gap="none">
          <GrossToNet pay={grossToNet(found, rules, ORDINARY_MONTH)} />
        </Card>
      )}
    </FormDialog>
  );
}

export function WorkBackButton({ form }: FormProps): ReactElement {
  const t = useT();
  const terms = useTypedTerms(form);
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        kind="secondary"
        icon="corner-up-left"
        label={t('roster.wanted.title')}
        disabled={!terms}
        onPress={() => setOpen(true)}
      />
      {open && terms && <WantedNetDialog form={form} terms={terms} onClose={() => setOpen(false)} />}
    </>
  );
}
