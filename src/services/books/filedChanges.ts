import { findLine } from '../../domain/tax/lines';
import { changedFigures } from '../../domain/tax/payments';
import type { Message } from '../../types/message';
import type { Line } from '../../types/yearFigures';
import type { Day } from '../../utils/dates';
import type { Repository } from '../database/repository';
import { duesIn, filingsIn, taxPositionIn } from './taxes';

export interface FiledChange {
  /** Names the return and its period. */
  title: Message;
  /** The first of its figures that would change; undefined for the employer's return, which has only one. */
  line: Line | undefined;
  before: string;
  after: string;
}

/**
 * Call before a command; the function that it returns, called after, lists the filed returns that the command changed.
 * Comparing figures catches every cause alike: an entry, an asset, a rate or an earlier year.
 */
export async function watchFilings(
  repo: Repository,
  today: Day,
): Promise<(() => Promise<FiledChange[]>) | undefined> {
  if ((await filingsIn(repo)).length === 0) return undefined;
  const filed = (await duesIn(repo, today)).items.filter((item) => item.filing);
  return async () => {
    const now = new Map((await duesIn(repo, today)).items.map((item) => [item.id, item]));
    const { years } = await taxPositionIn(repo);
    return filed.flatMap(({ id, title, figures }) => {
      const [change] = changedFigures(figures, now.get(id)?.figures ?? figures);
      return change
        ? [{ title, line: findLine(years, change.id), before: change.before, after: change.after }]
        : [];
    });
  };
}
