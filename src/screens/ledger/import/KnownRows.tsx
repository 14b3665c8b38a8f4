import { type ReactElement, useMemo } from 'react';
import { Card, Fold, SwitchRow } from '../../../components';
import { useT } from '../../../i18n/useT';
import type { Match } from '../../../services/import/matching';
import type { Decisions, StatementPlan } from '../../../services/import/plan';
import type { BankLine } from '../../../services/import/statement/types';
import { amountOfKobo } from '../../../utils/money';
import { Paged } from './Paged';

export interface DecidingProps {
  plan: StatementPlan;
  decisions: Decisions;
  onDecide: (decisions: Decisions) => void;
}

type Known = { line: BankLine; match: Match };

/** The lines that the books seem to hold already. The user can overrule each. */
export function KnownRows({ plan, decisions, onDecide }: DecidingProps): ReactElement {
  const t = useT();
  const [repeats, matches] = useMemo(() => {
    const known = plan.lines.flatMap(({ line, match }): Known[] => (match ? [{ line, match }] : []));
    const isRepeat = ({ match }: Known): boolean => match.kind === 'imported';
    return [known.filter(isRepeat), known.filter((other) => !isRepeat(other))];
  }, [plan]);

  function decide(known: readonly Known[], stands: boolean): void {
    const overruled = new Set(decisions.overruled);
    for (const { match } of known) overruled[stands ? 'delete' : 'add'](match.entryId);
    onDecide({ ...decisions, overruled });
  }
  const stands = ({ match }: Known): boolean => !decisions.overruled.has(match.entryId);

  const list = (known: readonly Known[]): ReactElement => (
    <Paged items={known} first={10}>
      {(shown) =>
        shown.map(({ line, match }) => (
          <SwitchRow
            key={`${line.sheet}/${line.row}`}
            checkbox
            label={t('importing.known.line', {
              description: line.description.slice(0, 80) || t('importing.sets.noWords'),
              amount: amountOfKobo(line.cash),
              date: line.day,
            })}
            hint={t(`importing.known.${match.kind}`, {
              date: match.day,
              title: match.title.slice(0, 120) || t('importing.sets.noWords'),
            })}
            value={stands({ line, match })}
            onChange={(value) => decide([{ line, match }], value)}
          />
        ))
      }
    </Paged>
  );

  return (
    <>
      {repeats.length > 0 && (
        <Card>
          <Fold
            title={t('importing.known.repeats', { count: repeats.length })}
            summary={t('importing.known.text')}
          >
            <SwitchRow
              checkbox
              label={t('importing.known.all')}
              value={repeats.every(stands)}
              onChange={(value) => decide(repeats, value)}
            />
            {list(repeats)}
          </Fold>
        </Card>
      )}
      {matches.length > 0 && (
        <Card
          title={t('importing.known.title', { count: matches.length })}
          subtitle={t('importing.known.text')}
        >
          {list(matches)}
        </Card>
      )}
    </>
  );
}
