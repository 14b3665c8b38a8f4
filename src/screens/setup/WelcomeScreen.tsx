import type { ReactElement } from 'react';
import { Button, Card, EstimateNote, ListRow, Row, Screen, useNav } from '../../components';
import { useBooks } from '../../contexts';
import { useT } from '../../i18n/useT';
import { loadSampleBooks } from '../../services/books/sample';
import { LanguageChoice } from '../settings/LanguageChoice';
import { Hero } from './Hero';

/** The first thing that a new user sees: what the app is for, and the three ways in. */
export function WelcomeScreen(): ReactElement {
  const t = useT();
  const nav = useNav();
  const books = useBooks();
  const waysIn = (
    <>
      <Button label={t('setup.welcome.start')} onPress={() => nav.navigate('Setup')} />
      <Row wrap>
        <Button
          grow
          kind="secondary"
          label={t('setup.welcome.restore')}
          onPress={() => nav.navigate('Restore')}
        />
        <Button
          grow
          kind="secondary"
          label={t('setup.welcome.sample')}
          onPress={() => loadSampleBooks(books)}
        />
      </Row>
    </>
  );
  return (
    <Screen untitled width="form" footer={waysIn}>
      <Hero step={1} headline={t('setup.welcome.headline')} lead={t('setup.welcome.lead')} />
      <Card list>
        <ListRow
          icon="book-open"
          title={t('setup.welcome.ledger')}
          subtitle={t('setup.welcome.ledgerText')}
        />
        <ListRow
          icon="percent"
          tone="accent"
          title={t('setup.welcome.tax')}
          subtitle={t('setup.welcome.taxText')}
        />
        <ListRow
          icon="shield"
          tone="success"
          title={t('setup.welcome.private')}
          subtitle={t('setup.welcome.privateText')}
        />
      </Card>
      <EstimateNote />
      <LanguageChoice />
    </Screen>
  );
}
