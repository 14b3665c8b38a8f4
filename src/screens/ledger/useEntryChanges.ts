import { useDispatch } from 'react-redux';
import { useBooks, useFeedback } from '../../contexts';
import { useT } from '../../i18n/useT';
import {
  deleteEntries,
  loadAssetsBoughtBy,
  type Undoable,
  undoChange,
} from '../../services/books/entryChanges';
import { entryAdded } from '../../store/ledgerFilters';

/** Says what was done, and offers to undo it. */
export function useUndoOffer(): (text: string, change: Undoable) => void {
  const t = useT();
  const books = useBooks();
  const { toast } = useFeedback();
  return (text, change) =>
    toast(text, {
      label: t('common.undo'),
      onPress: async () => {
        await undoChange(books, change);
        toast(t('ledger.undone'));
      },
    });
}

/** Deletes entries, asking first about their assets or their number. Gives false if the user calls it off. */
export function useDeleteEntries(): (ids: readonly string[]) => Promise<boolean> {
  const t = useT();
  const books = useBooks();
  const dispatch = useDispatch();
  const { choose, confirm } = useFeedback();
  const offerUndo = useUndoOffer();

  async function ask(ids: readonly string[]): Promise<'delete' | 'keep' | null> {
    const count = ids.length;
    const assets = await loadAssetsBoughtBy(books, ids);
    if (assets.length > 0) {
      return choose({
        title: t('ledger.deleting.assetTitle', { count: assets.length }),
        text: t('ledger.deleting.assetText', { count: assets.length }),
        points: assets.slice(0, 10).map((asset) => asset.name),
        choices: [
          {
            value: 'keep',
            label: t('ledger.deleting.keepAsset', { count: assets.length }),
            kind: 'secondary',
          },
          { value: 'delete', label: t('ledger.deleting.deleteAsset'), kind: 'danger' },
        ],
      });
    }
    const question = {
      title: t('ledger.deleting.title', { count }),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    return count === 1 || (await confirm(question)) ? 'keep' : null;
  }

  return async (ids) => {
    const theirAssets = await ask(ids);
    if (!theirAssets) return false;
    const deleted = await deleteEntries(books, ids, theirAssets);
    dispatch(entryAdded(null));
    // A second tap finds nothing left to delete, and must not replace the offer to undo the first.
    if (deleted.entries.length > 0)
      offerUndo(t('ledger.deleting.done', { count: deleted.entries.length }), deleted);
    return true;
  };
}
