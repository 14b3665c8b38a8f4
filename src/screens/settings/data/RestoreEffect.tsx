import type { ReactElement } from 'react';
import { Card, FigureRow, Notice, Stack, Text } from '../../../components';
import { useT } from '../../../i18n/useT';
import { type Comparison, type Effect, sumEffects } from '../../../services/backup/preview';
import type { CheckedBackup } from '../../../services/backup/inspectBackup';
import { BackUpControl } from './BackUpControl';
import { NAMED_RECORDS } from './previewFacts';
import { counted, momentText } from './wording';

interface RestoreEffectProps {
  backup: CheckedBackup;
  comparison: Comparison;
}

const OUTCOMES = ['lost', 'changed', 'added'] as const;

function Warning({ backup, comparison }: RestoreEffectProps): ReactElement | null {
  const t = useT();
  const [theirs, ours] = [backup.summary.company.name, comparison.here.company.name];
  if (!comparison.sameBooks) {
    const kind = theirs === ours ? 'namesake' : 'otherCompany';
    return (
      <Notice
        tone="danger"
        title={t(`backup.preview.${kind}`)}
        text={t(`backup.preview.${kind}Text`, { theirs, ours })}
      />
    );
  }
  if (!comparison.older) return null;
  const when = momentText(backup.createdAt, t);
  return (
    <Notice tone="warning" title={t('backup.preview.older')} text={t('backup.preview.olderText', { when })} />
  );
}

/** Says plainly what a restore would do to the books that are here, and offers to back them up first. */
export function RestoreEffect({ backup, comparison }: RestoreEffectProps): ReactElement {
  const t = useT();
  const { byTable, total } = comparison;
  const atStake = total.lost + total.changed;
  const unnamed = Object.entries(byTable).filter(([table]) => !NAMED_RECORDS.some((kind) => kind === table));
  const effects = { ...byTable, other: sumEffects(unnamed.map(([, effect]) => effect)) };
  const described = (effect: Effect): string =>
    OUTCOMES.filter((outcome) => effect[outcome] > 0)
      .map((outcome) => t(`backup.preview.${outcome}`, counted(effect[outcome])))
      .join(', ');
  const harmless = total.added > 0 ? 'nothingLost' : 'identical';

  return (
    <>
      <Warning backup={backup} comparison={comparison} />
      <Card
        icon={atStake > 0 ? 'alert-triangle' : 'check-circle'}
        tone={atStake > 0 ? 'warning' : 'success'}
        title={atStake > 0 ? t('backup.preview.atStake', counted(atStake)) : t(`backup.preview.${harmless}`)}
        subtitle={atStake > 0 ? undefined : t(`backup.preview.${harmless}Text`)}
        gap="md"
        testID="restore-effect"
      >
        {atStake + total.added > 0 && (
          <Stack gap="none">
            {[...NAMED_RECORDS, 'other' as const]
              .filter((kind) => described(effects[kind]) !== '')
              .map((kind) => (
                <FigureRow
                  key={kind}
                  label={t(`backup.records.${kind}`)}
                  text={described(effects[kind])}
                  testID={`effect-${kind}`}
                />
              ))}
          </Stack>
        )}
        <BackUpControl kind="secondary" label={t('backup.makeFirst')} />
        <Text variant="small">{t('backup.preview.canUndo')}</Text>
      </Card>
    </>
  );
}
