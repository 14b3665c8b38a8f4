import { type ReactElement, useState } from 'react';
import {
  AmountField,
  Button,
  FigureRow,
  FormDialog,
  Text,
  TextField,
  typedAmountOf,
  useSchemaForm,
} from '../../../components';
import { useBooks, useConfirm, useProfile } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { deleteItem, saveItem, type StockRow } from '../../../services/books/inventory';
import { GENERAL_STOCK, itemForm } from '../../../types/inventory';
import type { FiscalYear } from '../../../types/year';
import { groupedAmount } from '../../../utils/money';

interface ItemDialogProps {
  year: FiscalYear;
  /** Null for a new item. */
  row: StockRow | null;
  onClose: () => void;
}

/** An item's name and its count for one open year. What it held when the books began can be set until a year is closed. */
export function ItemDialog({ year, row, onClose }: ItemDialogProps): ReactElement {
  const t = useT();
  const books = useBooks();
  const confirm = useConfirm();
  const [firstYear = year] = useProfile().years;
  const isFirstYear = firstYear.id === year.id;
  const [id] = useState(() => row?.id ?? books.newId());
  const isGeneral = id === GENERAL_STOCK;
  const name = isGeneral ? t('assets.stock.general') : (row?.name ?? '');
  const form = useSchemaForm(itemForm, {
    name,
    opening: typedAmountOf(row?.firstOpening ?? null),
    closing: row?.counted ? groupedAmount(row.closing) : '',
  });
  const { control } = form;

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('assets.stock.deleteTitle', { name }),
      text: t('assets.stock.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteItem(books, id);
    onClose();
  };

  return (
    <FormDialog
      title={row ? name : t('assets.stock.add')}
      form={form}
      onSave={(values) => saveItem(books, id, year.id, values)}
      onClose={onClose}
    >
      {isGeneral ? (
        <Text tone="muted">{t('assets.stock.generalHint')}</Text>
      ) : (
        <TextField control={control} name="name" label={t('assets.stock.name')} autoFocus={!row} />
      )}
      {firstYear.status === 'open' && (
        <AmountField
          control={control}
          name="opening"
          label={
            isFirstYear ? t('assets.stock.opening') : t('assets.stock.openingOf', { year: firstYear.label })
          }
          hint={t('assets.stock.firstOpeningHint', { date: firstYear.startDate })}
        />
      )}
      {row && !isFirstYear && (
        <FigureRow label={t('assets.stock.openingOf', { year: year.label })} amount={row.opening} />
      )}
      {row && <FigureRow label={t('assets.stock.purchases')} amount={row.purchases} />}
      <AmountField
        control={control}
        name="closing"
        placeholder={t('assets.stock.uncounted')}
        label={t('assets.stock.closing')}
        hint={t('assets.stock.countHint', { date: year.endDate })}
      />
      {row && !isGeneral && (
        <Button kind="danger" icon="trash-2" label={t('assets.stock.delete')} onPress={remove} />
      )}
    </FormDialog>
  );
}
