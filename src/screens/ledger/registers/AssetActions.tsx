import type { ReactElement } from 'react';
import { Button, Card, FigureRow, Row, useNav } from '../../../components';
import { useBooks, useBooksQuery, useFeedback } from '../../../contexts';
import { useT } from '../../../i18n/useT';
import { loadDisposal } from '../../../services/books/assetRegister';
import { deleteAsset } from '../../../services/books/assets';
import type { Asset } from '../../../types/asset';
import { isScrapped } from '../../../types/transaction';

interface AssetActionsProps {
  asset: Asset;
  /** A closed year holds it. */
  locked: boolean;
  onDeleted: () => void;
}

/** A saved asset's purchase and sale, which are both ledger entries, and its deletion. */
export function AssetActions({ asset, locked, onDeleted }: AssetActionsProps): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const { confirm, toast } = useFeedback();
  const { id, name, sourceTransactionId } = asset;
  const sale = useBooksQuery([id], (opened) => loadDisposal(opened, id)).data;

  const dispose = (): void =>
    nav.navigate('Entry', {
      prefill: { type: 'disposal', assetId: id, description: t('assets.form.saleOf', { name }) },
    });

  const scrap = (): void =>
    nav.navigate('Entry', {
      prefill: { type: 'disposal', assetId: id, description: name, scrapped: true, amount: '0' },
    });

  const remove = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('assets.form.deleteTitle', { name }),
      text: t('assets.form.deleteText'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (!agreed) return;
    await deleteAsset(books, id);
    toast(t('assets.form.deleted'));
    onDeleted();
  };

  return (
    <>
      {sale && (
        <Card gap="none">
          <FigureRow
            kind="strong"
            label={t(isScrapped(sale) ? 'assets.scrappedOn' : 'assets.form.proceeds', { date: sale.date })}
            amount={sale.amount}
            onPress={() => nav.navigate('Entry', { id: sale.id })}
          />
        </Card>
      )}
      <Row wrap>
        {sale === null && (
          <>
            <Button grow kind="secondary" icon="tag" label={t('assets.form.dispose')} onPress={dispose} />
            <Button grow kind="secondary" icon="slash" label={t('assets.form.scrap')} onPress={scrap} />
          </>
        )}
        {sourceTransactionId && (
          <Button
            grow
            kind="secondary"
            icon="book-open"
            label={t('assets.form.openSource')}
            onPress={() => nav.navigate('Entry', { id: sourceTransactionId })}
          />
        )}
        {sale === null && !locked && (
          <Button grow kind="danger" icon="trash-2" label={t('assets.form.delete')} onPress={remove} />
        )}
      </Row>
    </>
  );
}
