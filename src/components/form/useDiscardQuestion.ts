import { useConfirm } from '../../contexts/feedback';
import { useT } from '../../i18n/useT';

/** Asks whether to throw away what was typed. */
export function useDiscardQuestion(): () => Promise<boolean> {
  const t = useT();
  const confirm = useConfirm();
  return () =>
    confirm({
      title: t('common.discardTitle'),
      text: t('common.discardText'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      danger: true,
    });
}
