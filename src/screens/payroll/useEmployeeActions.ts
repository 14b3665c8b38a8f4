import { type RowAction, useNav } from '../../components';
import { useBooks, useConfirm, useToast } from '../../contexts';
import { useT } from '../../i18n/useT';
import { removeEmployee, setEmployeeActive } from '../../services/books/employees';
import { loadEmployeeToEdit } from '../../services/books/payrollViews';
import type { Employee } from '../../types/employee';

/** Edit, mark active or inactive, and delete. */
export function useEmployeeActions(onDeleted?: () => void): (employee: Employee) => RowAction[] {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const confirm = useConfirm();
  const toast = useToast();

  async function setActive({ id, name }: Employee, active: boolean): Promise<void> {
    await setEmployeeActive(books, id, active);
    const undo = { label: t('common.undo'), onPress: () => setEmployeeActive(books, id, !active) };
    toast(t(active ? 'roster.nowActive' : 'roster.nowInactive', { name }), undo);
  }

  async function remove({ id, name }: Employee): Promise<void> {
    const wasPaid = Boolean((await loadEmployeeToEdit(books, id))?.lastPaid);
    const kind = wasPaid ? 'blocked' : 'allowed';
    const agreed = await confirm({
      title: t(`roster.remove.${kind}.title`, { name }),
      text: t(`roster.remove.${kind}.text`),
      confirmLabel: t(wasPaid ? 'roster.markInactive' : 'common.delete'),
      danger: !wasPaid,
    });
    if (!agreed) return;
    const deleted = (await removeEmployee(books, id)) === 'deleted';
    toast(t(deleted ? 'roster.deleted' : 'roster.nowInactive', { name }));
    if (deleted) onDeleted?.();
  }

  return (employee) => [
    {
      label: t('common.edit'),
      icon: 'edit-2',
      onPress: () => nav.navigate('EmployeeForm', { id: employee.id }),
    },
    employee.active
      ? { label: t('roster.markInactive'), icon: 'user-x', onPress: () => setActive(employee, false) }
      : { label: t('roster.markActive'), icon: 'user-check', onPress: () => setActive(employee, true) },
    { label: t('common.delete'), icon: 'trash-2', danger: true, onPress: () => remove(employee) },
  ];
}
