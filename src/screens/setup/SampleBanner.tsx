import type { ReactElement } from 'react';
import { Button, Icon, Row, Text } from '../../components';
import { useBooks, useConfirm, useDevice, useProfileIfSetUp } from '../../contexts';
import { useT } from '../../i18n/useT';
import { eraseBooks } from '../../services/backup/restore';
import { LARGE_TEXT_FROM, space, themedStyles } from '../../theme';

/** Heads every screen of the sample books, so that nobody takes them for their own. */
export function SampleBanner(): ReactElement | null {
  const t = useT();
  const styles = useStyles();
  const books = useBooks();
  const device = useDevice();
  const confirm = useConfirm();
  if (!useProfileIfSetUp()?.company.isSample) return null;

  const leave = async (): Promise<void> => {
    const agreed = await confirm({
      title: t('setup.sample.leaveTitle'),
      text: t('setup.sample.leaveText'),
      confirmLabel: t('setup.sample.leaveConfirm'),
      danger: true,
    });
    if (agreed) await eraseBooks(books, device);
  };

  return (
    <Row wrap justify="flex-end" style={styles.banner}>
      <Icon name="eye" tone="accent" size={16} />
      <Text variant="tag" tone="accent" maxFontSizeMultiplier={LARGE_TEXT_FROM} style={styles.words}>
        {t('setup.sample.banner')}
      </Text>
      <Button kind="text" label={t('setup.sample.leave')} onPress={leave} />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  banner: {
    paddingLeft: space.lg,
    paddingRight: space.xs,
    borderBottomWidth: 1,
    borderColor: palette.accent.border,
    backgroundColor: palette.accent.tint,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 96 },
}));
