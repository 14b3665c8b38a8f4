import { createHash } from 'node:crypto';
import type { Hasher } from '../../src/services/backup/archive';

export const nodeHasher: Hasher = {
  sha256: async (bytes) => createHash('sha256').update(bytes).digest('hex'),
};
