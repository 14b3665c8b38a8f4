import type { Translate } from '../../../types/message';
import type { Day } from '../../../utils/dates';

/** `7 rows, 4 May 2026 to 29 May 2026` */
export const rowsText = (count: number, from: Day, to: Day, t: Translate): string =>
  t(from === to ? 'importing.rowsOn' : 'importing.rowsBetween', { count, from, to });
