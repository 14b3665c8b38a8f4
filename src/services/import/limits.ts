import { Refusal } from '../../types/message';
import { MEGABYTE } from '../device/fileRules';

export const LIMIT_IN_MEGABYTES = 80;

/** What `device.files.pick` is told when the user picks a table. */
export const TABLE_FILES = {
  limitBytes: LIMIT_IN_MEGABYTES * MEGABYTE,
  // The last two are offered so that picking one gets its explanation.
  extensions: ['csv', 'xlsx', 'tsv', 'txt', 'xls', 'pdf'],
} as const;

export const MOST_ROWS = 250_000;
export const MOST_CELLS = 10_000_000;
export const MOST_UNPACKED_BYTES = 400 * MEGABYTE;

export const tooManyBytes = (): Refusal =>
  new Refusal('importing.file.tooLarge', { limit: LIMIT_IN_MEGABYTES });
export const tooManyRows = (): Refusal =>
  new Refusal('importing.file.tooManyRows', { limit: MOST_ROWS.toLocaleString('en') });
export const tooManyCells = (): Refusal => new Refusal('importing.file.tooManyCells');
