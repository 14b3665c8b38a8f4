import { useState, type ReactElement } from 'react';
import { useAction, useActiveYear, useBooks, useChooseYear, useProfile } from '../contexts';
import { useT } from '../i18n/useT';
import { addYearAfter } from '../services/books/years';
import { Chip } from './Chip';
import { OptionPicker, type Option } from './OptionPicker';

const NEXT_YEAR = 'next';

/** The chip that shows the active year, switches it, and adds the next one. It suits a Screen's `actions`. */
export function YearSwitcher(): ReactElement {
  const t = useT();
  const books = useBooks();
  const { years } = useProfile();
  const active = useActiveYear();
  const chooseYear = useChooseYear();
  const [open, setOpen] = useState(false);
  const last = years.at(-1) ?? active;
  const addNext = useAction(async () => chooseYear((await addYearAfter(books, last.id)).id));

  const options: Option[] = years.map(({ id, label, status, startDate, endDate }) => ({
    value: id,
    label,
    hint: t(status === 'closed' ? 'common.closedYearSpan' : 'common.yearSpan', {
      from: startDate,
      to: endDate,
    }),
  }));
  // One year ahead is enough to plan with, and a year cannot be removed.
  if (last.startDate <= books.today()) options.push({ value: NEXT_YEAR, label: t('common.addNextYear') });

  return (
    <>
      <Chip
        label={active.label}
        name={t('common.yearNamed', { year: active.label })}
        icon={active.status === 'closed' ? 'lock' : 'calendar'}
        endIcon="chevron-down"
        onPress={() => setOpen(true)}
      />
      {open && (
        <OptionPicker
          title={t('common.year')}
          options={options}
          value={active.id}
          onPick={(id) => {
            setOpen(false);
            if (id === NEXT_YEAR) void addNext();
            else chooseYear(id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
