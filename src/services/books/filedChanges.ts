import type { Message } from '../../types/message';
import type { Repository } from '../database/repository';

export interface FiledChange {
  /** Names the return and its period. */
  title: Message;
  before: string;
  after: string;
}

export async function watchFilings(_repo: Repository): Promise<(() => Promise<FiledChange[]>) | undefined> {
  return undefined;
}
