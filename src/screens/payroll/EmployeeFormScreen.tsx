import { type ReactElement, useState } from 'react';
import {
  AmountField,
  Card,
  Columns,
  DateField,
  EstimateNote,
  Fold,
  FormScreen,
  QueryView,
  Screen,
  type ScreenProps,
  SwitchField,
  TextField,
  useNav,
  useSchemaForm,
} from '../../components';
import { useBooks, useBooksQuery, useToast } from '../../contexts';
import { employeeInputOf } from '../../domain/payroll/employment';
import { useT } from '../../i18n/useT';
import { saveEmployee } from '../../services/books/employees';
import { type EmployeeToEdit, loadEmployeeToEdit } from '../../services/books/payrollViews';
import { BLANK_EMPLOYEE, CASH_PAY_FIELDS, employeeForm, type EmployeeInput } from '../../types/employee';
import {
  AS_ID,
  ContributionFields,
  EarlierPayFields,
  HALF,
  PayStartField,
  ReturnFields,
  StateField,
} from './EmployeeFields';
import { Missing } from './Missing';
import { NetPaySummary, PayQuote, useCurrentRules, WorkBackButton } from './PayQuote';

const NEW_EMPLOYEE: EmployeeInput = { ...BLANK_EMPLOYEE, nationality: 'Nigerian' };

function EmployeeForm({ saved, open }: { saved?: EmployeeToEdit; open?: string }): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const toast = useToast();
  const { pit } = useCurrentRules();
  const [id] = useState(() => saved?.employee.id ?? books.newId());
  const form = useSchemaForm(employeeForm, saved ? employeeInputOf(saved.employee) : NEW_EMPLOYEE);
  const { control } = form;

  const save = async (values: EmployeeInput): Promise<void> => {
    const { name } = await saveEmployee(books, id, values);
    toast(t('roster.form.saved', { name }));
    nav.goBack();
  };

  const forReturns = (
    <Card>
      <Fold
        title={t('roster.form.returns')}
        summary={t('roster.form.returnsSummary')}
        startOpen={open === 'details'}
      >
        <ReturnFields control={control} />
      </Fold>
    </Card>
  );
  const earlierPay = (
    <Card>
      <Fold
        title={t('roster.earlier.title')}
        summary={t('roster.earlier.summary')}
        startOpen={open === 'earlier'}
      >
        <EarlierPayFields control={control} />
      </Fold>
    </Card>
  );

  // Whatever the user came to fill in goes near the top.
  return (
    <FormScreen
      title={t(saved ? 'roster.form.edit' : 'roster.form.add')}
      form={form}
      onSave={save}
      summary={<NetPaySummary form={form} />}
    >
      {open === 'earlier' && earlierPay}
      <Card>
        <TextField
          control={control}
          name="name"
          label={t('roster.field.name')}
          autoCapitalize="words"
          autoFocus={!saved}
        />
        <Columns min={HALF}>
          <TextField control={control} name="staffId" label={t('roster.field.staffId')} {...AS_ID} />
          <TextField control={control} name="jobTitle" label={t('roster.field.jobTitle')} optional />
        </Columns>
        <StateField control={control} />
      </Card>
      {open === 'details' && forReturns}
      <Card title={t('roster.form.pay')}>
        <Columns min={HALF}>
          {CASH_PAY_FIELDS.map((name) => (
            <AmountField key={name} control={control} name={name} label={t(`payroll.line.${name}`)} />
          ))}
        </Columns>
        <WorkBackButton form={form} />
        {saved && <PayStartField control={control} saved={saved} />}
      </Card>
      <Card title={t('roster.form.deductions')}>
        <ContributionFields control={control} />
        <AmountField
          control={control}
          name="annualRent"
          label={t('roster.field.annualRent')}
          hint={t('roster.form.rentHint', { rate: pit.rentReliefRate, cap: pit.rentReliefCap })}
        />
        <Fold title={t('roster.form.reliefs')} summary={t('roster.form.reliefsSummary')}>
          <AmountField
            control={control}
            name="benefitsInKind"
            label={t('roster.field.benefitsInKind')}
            hint={t('roster.form.benefitsHint')}
          />
          <AmountField
            control={control}
            name="homeLoanInterest"
            label={t('roster.field.homeLoanInterest')}
            hint={t('roster.form.homeLoanHint')}
          />
          <AmountField
            control={control}
            name="lifePremium"
            label={t('roster.field.lifePremium')}
            hint={t('roster.form.lifeHint')}
          />
        </Fold>
      </Card>
      <PayQuote form={form} />
      <EstimateNote />
      <Card title={t('roster.form.dates')} subtitle={t('roster.form.datesHint')}>
        <Columns min={HALF}>
          <DateField control={control} name="startedOn" label={t('roster.field.startedOn')} optional />
          <DateField control={control} name="leftOn" label={t('roster.field.leftOn')} optional />
        </Columns>
        {saved && (
          <SwitchField
            control={control}
            name="active"
            label={t('roster.filter.active')}
            hint={t('roster.form.activeHint')}
          />
        )}
      </Card>
      {open !== 'details' && forReturns}
      {open !== 'earlier' && earlierPay}
    </FormScreen>
  );
}

function SavedEmployeeForm({ id, open }: { id: string; open?: string }): ReactElement {
  const t = useT();
  const query = useBooksQuery([id], (books) => loadEmployeeToEdit(books, id), { once: true });
  if (query.data) return <EmployeeForm key={id} saved={query.data} open={open} />;
  return (
    <Screen width="form">
      <QueryView query={query}>{() => <Missing title={t('roster.faults.gone')} />}</QueryView>
    </Screen>
  );
}

export function EmployeeFormScreen({ route }: ScreenProps<'EmployeeForm'>): ReactElement {
  const { id, open } = route.params ?? {};
  return id === undefined ? <EmployeeForm /> : <SavedEmployeeForm id={id} open={open} />;
}
